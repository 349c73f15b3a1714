import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '@core/day/title';
import { useAccount } from '@features/common/appContext';
import { TextPromptDialog } from '@features/common/dialogs/TextPromptDialog';
import { getDayTitle } from '@features/logbook/dayLabels';

import { useOpenedDay } from './openedDay/openedDayContext';

export function RenameDayDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { daysStore } = useAccount();
  const { day } = useOpenedDay();
  return (
    <TextPromptDialog
      title={t('day.rename')}
      label={t('day.titleLabel')}
      initialText={day.title}
      placeholder={getDayTitle({ ...day, title: '' }, t)}
      maxLength={MAX_TITLE_LENGTH}
      onSave={(title) => daysStore.getState().renameDay(day.id, title)}
      onClose={onClose}
    />
  );
}
