import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteSummary } from '@core/plannedRoute/summary';
import type { Pace } from '@core/plannedRoute/timing';
import { useFormatter } from '@features/common/useFormatter';
import { StatGrid } from '@ui/components/Stat';

export function RouteStats({ summary, pace }: { summary: RouteSummary; pace: Pace }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <StatGrid
      stats={[
        { label: t('stats.distance'), quantity: formatter.formatDistance(summary.distanceM) },
        { label: t('stats.vertical'), quantity: formatter.formatHeight(summary.verticalM) },
        {
          label: t(pace.isPersonal ? 'planner.atYourPace' : 'stats.duration'),
          quantity: formatter.formatDuration(summary.durationSec),
        },
      ]}
    />
  );
}
