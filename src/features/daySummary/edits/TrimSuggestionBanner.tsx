import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestTrim } from '@core/recording/forgottenRecording';
import { MS_PER_SECOND } from '@core/time/constants';
import { trimDay } from '@core/track/edits';
import { useAction } from '@features/common/useAction';
import { useFormatter } from '@features/common/useFormatter';
import { Banner } from '@ui/components/Banner';

import { useOpenedDay } from '../openedDay/openedDayContext';

export function TrimSuggestionBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { analysis, applyEdit } = useOpenedDay();
  const editAction = useAction(applyEdit);
  const suggestion = suggestTrim(analysis);
  if (suggestion === null) {
    return null;
  }
  const duration = formatDuration(suggestion.excessDurationMs / MS_PER_SECOND).text;
  return (
    <Banner
      icon="content-cut"
      message={t('day.trim.suggestion', { duration })}
      action={{
        label: t('day.trim.apply'),
        onPress: () => editAction.run((edits) => trimDay(edits, suggestion.range)),
      }}
    />
  );
}
