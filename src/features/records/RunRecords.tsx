import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '@core/day/types';
import type { RunMetric, RunRecord } from '@core/season/records';
import { ErrorState, LoadingState } from '@features/common/LoadStates';
import { useFormatter } from '@features/common/useFormatter';
import { useDaysQuery } from '@features/logbook/useDaysQuery';
import type { DaysState } from '@state/daysStore';
import { ListCard } from '@ui/components/Card';
import type { IconName } from '@ui/components/Icon';
import { SectionLabel } from '@ui/components/SectionLabel';

import { RecordRow } from './RecordRow';

const ICONS: Record<RunMetric, IconName> = {
  maxSpeedKmh: 'speedometer',
  verticalM: 'slope-downhill',
  distanceM: 'ski',
};

function queryRunRecords(state: DaysState): Promise<RunRecord[]> {
  return state.readRunRecords();
}

export function RunRecords({ days }: { days: readonly DaySummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatHeight, formatLength, formatSpeed } = useFormatter();
  const formatters = { maxSpeedKmh: formatSpeed, verticalM: formatHeight, distanceM: formatLength };
  const records = useDaysQuery(queryRunRecords);
  if (records.status === 'loading') {
    return <LoadingState blockHeights={[220]} />;
  }
  if (records.status === 'error') {
    return <ErrorState error={records.error} onRetry={records.reload} />;
  }
  if (records.data.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('records.bestRuns')}</SectionLabel>
      <ListCard>
        {records.data.map(({ metric, value, dayId, runIndex }) => {
          // A deleted day leaves `days` before the records are read again.
          const day = days.find(({ id }) => id === dayId);
          return (
            day && (
              <RecordRow
                key={metric}
                title={t(`records.run.${metric}`)}
                icon={ICONS[metric]}
                quantity={formatters[metric](value)}
                day={day}
                onPress={() => router.navigate(`/days/${dayId}/runs/${runIndex}`)}
              />
            )
          );
        })}
      </ListCard>
    </>
  );
}
