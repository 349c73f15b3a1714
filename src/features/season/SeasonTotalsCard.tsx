import type { ReactNode } from 'react';

import type { SeasonDays } from '@core/season/seasonDays';
import { useTotalStats } from '@features/logbook/useTotalStats';
import { Card } from '@ui/components/Card';
import { Column } from '@ui/components/Layout';
import { Stat, StatGrid } from '@ui/components/Stat';

import { SeasonComparison } from './SeasonComparison';

export function SeasonTotalsCard({ season, days }: SeasonDays): ReactNode {
  const stats = useTotalStats(days);
  return (
    <Card>
      <Column gap="xs">
        <Stat {...stats.vertical} size="hero" />
        <SeasonComparison season={season} />
      </Column>
      <StatGrid
        stats={[stats.days, stats.runs, stats.distance, stats.time, stats.maxSpeed, stats.areas]}
        size="small"
      />
    </Card>
  );
}
