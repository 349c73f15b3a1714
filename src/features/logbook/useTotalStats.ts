import { useTranslation } from 'react-i18next';

import type { DaySummary } from '@core/day/types';
import { computeTotals } from '@core/season/totals';
import { listVisitedAreas } from '@core/season/visitedAreas';
import { useFormatter } from '@features/common/useFormatter';
import type { StatItem } from '@ui/components/Stat';

type StatName = 'vertical' | 'days' | 'runs' | 'distance' | 'time' | 'maxSpeed' | 'areas';

/** The totals of `days`, labeled and formatted. */
export function useTotalStats(days: readonly DaySummary[]): Record<StatName, StatItem> {
  const { t } = useTranslation();
  const { formatCount, formatDistance, formatDuration, formatHeight, formatSpeed } = useFormatter();
  const totals = computeTotals(days);
  return {
    vertical: { label: t('stats.vertical'), quantity: formatHeight(totals.verticalM) },
    days: { label: t('stats.days'), quantity: formatCount(totals.days) },
    runs: { label: t('stats.runs'), quantity: formatCount(totals.runs) },
    distance: { label: t('stats.distance'), quantity: formatDistance(totals.distanceM) },
    time: { label: t('stats.time'), quantity: formatDuration(totals.movingSec) },
    maxSpeed: { label: t('stats.maxSpeed'), quantity: formatSpeed(totals.maxSpeedKmh) },
    areas: { label: t('season.areas'), quantity: formatCount(listVisitedAreas(days).length) },
  };
}
