import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DifficultyConvention } from '@core/area/types';
import { buildElevationProfile } from '@core/plannedRoute/summary';
import type { RouteStep } from '@core/plannedRoute/types';
import { getChartColor } from '@features/common/getChartColor';
import { useFormatter } from '@features/common/useFormatter';
import { AreaChart } from '@ui/charts/AreaChart';
import { SectionLabel } from '@ui/components/SectionLabel';
import { useColors } from '@ui/theme';

const CHART_HEIGHT = 110;

interface RouteProfileProps {
  steps: readonly RouteStep[];
  convention: DifficultyConvention;
}

export function RouteProfile({ steps, convention }: RouteProfileProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const profile = useMemo(() => buildElevationProfile(steps), [steps]);
  const series = useMemo(
    () =>
      (profile?.sections ?? []).map(({ feature, points }) => ({
        color: getChartColor(feature, convention, colors),
        points: points.map(({ distanceM, elevationM }) => ({
          x: distanceM,
          y: formatter.units.height.convert(elevationM),
        })),
      })),
    [profile, convention, colors, formatter],
  );
  if (profile === null) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('planner.profile')}</SectionLabel>
      <AreaChart
        label={t('planner.profileLabel', {
          min: formatter.formatHeight(profile.minElevationM).text,
          max: formatter.formatHeight(profile.maxElevationM).text,
        })}
        series={series}
        height={CHART_HEIGHT}
        formatX={(distanceM) => formatter.formatDistance(distanceM).text}
        formatY={(height) => formatter.formatCount(height).text}
      />
    </>
  );
}
