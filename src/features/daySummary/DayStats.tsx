import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayTotals } from '@core/track/types';
import { useFormatter } from '@features/common/useFormatter';
import { StatGrid } from '@ui/components/Stat';

export function DayStats({ totals }: { totals: DayTotals }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <StatGrid
        stats={[
          { label: t('stats.vertical'), quantity: formatter.formatHeight(totals.verticalM) },
          { label: t('stats.runs'), quantity: formatter.formatCount(totals.runCount) },
          { label: t('stats.maxSpeed'), quantity: formatter.formatSpeed(totals.maxSpeedKmh) },
        ]}
      />
      <StatGrid
        size="small"
        stats={[
          { label: t('stats.distance'), quantity: formatter.formatDistance(totals.distanceM) },
          { label: t('day.onRuns'), quantity: formatter.formatDistance(totals.runDistanceM) },
          { label: t('day.moving'), quantity: formatter.formatDuration(totals.movingSec) },
        ]}
      />
    </>
  );
}
