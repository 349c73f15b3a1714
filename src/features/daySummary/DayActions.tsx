import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { MenuButton } from '@features/common/MenuButton';
import { navigateBack } from '@features/common/navigateBack';
import { useExportDay } from '@features/export/useExportDay';
import { getDayTitle } from '@features/logbook/dayLabels';
import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Layout';

import { useOpenedDay } from './openedDay/openedDayContext';
import { RenameDayDialog } from './RenameDayDialog';

export function DayActions(): ReactNode {
  const { t } = useTranslation();
  const { daysStore } = useAccount();
  const { day } = useOpenedDay();
  const exportDay = useExportDay();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);

  async function deleteDay(): Promise<void> {
    await daysStore.getState().deleteDay(day.id);
    navigateBack();
  }

  return (
    <Row gap="sm">
      <IconButton
        variant="map"
        icon="share-variant-outline"
        label={t('day.share')}
        disabled={exportDay.isPending}
        onPress={() => exportDay.run(day.id)}
      />
      <MenuButton
        variant="map"
        title={getDayTitle(day, t)}
        items={[
          { icon: 'pencil-outline', label: t('day.rename'), onPress: () => setDialog('rename') },
          {
            icon: 'content-cut',
            label: t('day.trim.title'),
            onPress: () => router.navigate(`/days/${day.id}/trim`),
          },
          {
            icon: 'trash-can-outline',
            label: t('day.delete'),
            isDestructive: true,
            onPress: () => setDialog('delete'),
          },
        ]}
      />
      {dialog === 'rename' && <RenameDayDialog onClose={closeDialog} />}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('day.deleteQuestion')}
          message={t('day.deleteWarning')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteDay}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}
