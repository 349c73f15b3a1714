import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineDetail } from '@core/area/featureDetail';
import type { DifficultyConvention } from '@core/area/types';
import { getChartColor } from '@features/common/getChartColor';
import { useFormatter } from '@features/common/useFormatter';
import { AreaChart } from '@ui/charts/AreaChart';
import { useColors, useIsCompact } from '@ui/theme';

const CHART_HEIGHT = 88;
const COMPACT_CHART_HEIGHT = 72;

interface FeatureProfileProps {
  detail: LineDetail;
  convention: DifficultyConvention;
}

export function FeatureProfile({
  detail: { profile, properties },
  convention,
}: FeatureProfileProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatCount, formatHeight, formatLength, units } = useFormatter();
  const color = getChartColor(properties, convention, colors);
  const series = useMemo(() => {
    const points = profile.map(({ distanceM, elevationM }) => ({
      x: distanceM,
      y: units.height.convert(elevationM),
    }));
    return [{ points, color }];
  }, [profile, units, color]);

  return (
    <AreaChart
      label={t('map.detail.profile', {
        start: formatHeight(profile[0]?.elevationM ?? 0).text,
        end: formatHeight(profile.at(-1)?.elevationM ?? 0).text,
      })}
      series={series}
      height={useIsCompact() ? COMPACT_CHART_HEIGHT : CHART_HEIGHT}
      formatX={(distanceM) => formatLength(distanceM).text}
      formatY={(elevation) => formatCount(elevation).text}
    />
  );
}
