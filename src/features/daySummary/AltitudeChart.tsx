import { min } from 'd3-array';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IntervalKind, TimeRange } from '@core/track/types';
import { getAltitudeSeries } from '@core/track/views/timeline';
import type { TrackView } from '@core/track/views/trackView';
import { useFormatter } from '@features/common/useFormatter';
import { AreaChart, type ChartScales, type ChartSeries } from '@ui/charts/AreaChart';
import { useColors } from '@ui/theme';
import { mapColors, type Colors } from '@ui/tokens';

import { useOpenedDay } from './openedDay/openedDayContext';

const CHART_HEIGHT = 88;

export function getIntervalColors(colors: Colors): Record<IntervalKind, string> {
  return {
    run: colors.track,
    lift: colors.secondary,
    stationary: mapColors.inactiveTrack,
    vehicle: colors.textPrimary,
    signalGap: colors.warning,
  };
}

function buildChartSeries(view: TrackView, colors: Colors): ChartSeries[] {
  const intervalColors = getIntervalColors(colors);
  const altitudeSeries = getAltitudeSeries(view);
  const minAltM = min(altitudeSeries, ({ points }) => min(points, ({ altM }) => altM)) ?? 0;
  return altitudeSeries.map(({ kind, points, startT, endT }) => ({
    color: intervalColors[kind],
    // An interval without altitudes lies on the baseline, so the time axis still covers it.
    points:
      points.length > 0
        ? points.map(({ t, altM }) => ({ x: t, y: altM }))
        : [startT, endT].map((x) => ({ x, y: minAltM })),
  }));
}

function SignalGapBand({ gap, scales }: { gap: TimeRange; scales: ChartScales }): ReactNode {
  const colors = useColors();
  const left = scales.xScale(gap.startT);
  const [height] = scales.yScale.range();
  return (
    <View
      style={[
        styles.gap,
        { left, width: scales.xScale(gap.endT) - left, height },
        { backgroundColor: colors.warningContainer },
      ]}
    />
  );
}

interface AltitudeChartProps {
  view: TrackView;
  renderOverlay: (scales: ChartScales) => ReactNode;
}

export function AltitudeChart({ view, renderOverlay }: AltitudeChartProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const { utcOffsetMin } = useOpenedDay().day;
  const series = useMemo(() => buildChartSeries(view, colors), [view, colors]);

  return (
    <AreaChart
      label={t('day.altitudeChart')}
      series={series}
      height={CHART_HEIGHT}
      formatX={(timestamp) => formatter.formatClockTime(timestamp, utcOffsetMin)}
      renderOverlay={(scales) => (
        <>
          {view.intervals
            .filter(({ kind }) => kind === 'signalGap')
            .map((gap) => (
              <SignalGapBand key={gap.startT} gap={gap} scales={scales} />
            ))}
          {renderOverlay(scales)}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ gap: { position: 'absolute', top: 0 } });
