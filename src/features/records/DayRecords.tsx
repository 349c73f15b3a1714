import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '@core/day/types';
import { findDayRecords, type DayMetric } from '@core/season/records';
import { useFormatter } from '@features/common/useFormatter';
import { ListCard } from '@ui/components/Card';
import type { IconName } from '@ui/components/Icon';
import { SectionLabel } from '@ui/components/SectionLabel';

import { RecordRow } from './RecordRow';

const ICONS: Record<DayMetric, IconName> = {
  verticalM: 'image-filter-hdr',
  distanceM: 'map-marker-distance',
  runCount: 'repeat',
};

export function DayRecords({ days }: { days: readonly DaySummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDistance, formatHeight } = useFormatter();
  const formatters = { verticalM: formatHeight, distanceM: formatDistance, runCount: formatCount };
  const records = findDayRecords(days);
  if (records.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('records.bestDays')}</SectionLabel>
      <ListCard>
        {records.map(({ metric, value, day }) => (
          <RecordRow
            key={metric}
            title={t(`records.day.${metric}`)}
            icon={ICONS[metric]}
            quantity={formatters[metric](value)}
            day={day}
            onPress={() => router.navigate(`/days/${day.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
