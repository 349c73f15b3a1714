import { scaleLinear } from 'd3-scale';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { MS_PER_SECOND } from '@core/time/constants';
import type { Run } from '@core/track/types';
import type { SpeedPoint } from '@core/track/views/runDetail';
import { useFormatter } from '@features/common/useFormatter';
import type { CursorStore } from '@features/daySummary/openedDay/cursorStore';
import { AreaChart, type ChartScales } from '@ui/charts/AreaChart';
import { ChartCursor } from '@ui/charts/ChartCursor';
import { AppText } from '@ui/components/AppText';
import { Column, Row } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { mapColors, radii } from '@ui/tokens';

/** A share of the window, so that the chart and its map marker both fit on a small phone. */
const CHART_HEIGHT_FRACTION = 0.15;

interface SpeedSeriesProps {
  speedPoints: readonly SpeedPoint[];
  cursorStore: CursorStore;
}

function SpeedCursor({
  speedPoints,
  cursorStore,
  scales,
}: SpeedSeriesProps & { scales: ChartScales }): ReactNode {
  const { t } = useTranslation();
  const { units, formatSpeed } = useFormatter();
  const cursorT = useStore(cursorStore, (state) => state.cursorT);
  const getSpeedKmh = useMemo(
    () =>
      scaleLinear(
        speedPoints.map((point) => point.t),
        speedPoints.map((point) => point.speedKmh),
      ),
    [speedPoints],
  );
  return (
    <ChartCursor
      label={t('run.cursor')}
      scales={scales}
      reading={
        cursorT === null
          ? null
          : {
              x: cursorT,
              y: units.speed.convert(getSpeedKmh(cursorT)),
              text: formatSpeed(getSpeedKmh(cursorT)).text,
            }
      }
      onMove={(x) => cursorStore.setState({ cursorT: x })}
    />
  );
}

/** Explains the colors of the line on the map. */
function SpeedLegend({ maxSpeedKmh }: { maxSpeedKmh: number }): ReactNode {
  const { formatSpeed } = useFormatter();
  return (
    <Row aria-hidden gap="xs">
      <AppText variant="caption" color="textSecondary">
        {formatSpeed(0).value}
      </AppText>
      <Row style={styles.ramp}>
        {mapColors.speedRamp.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.rampStop, { backgroundColor }]} />
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {formatSpeed(maxSpeedKmh).text}
      </AppText>
    </Row>
  );
}

export function SpeedChart({
  run,
  speedPoints,
  cursorStore,
}: SpeedSeriesProps & { run: Run }): ReactNode {
  const { t } = useTranslation();
  const color = useColors().track;
  const height = Math.round(useWindowDimensions().height * CHART_HEIGHT_FRACTION);
  const { units, formatTimer, formatCount } = useFormatter();
  const series = useMemo(() => {
    const points = speedPoints.map((point) => ({
      x: point.t,
      y: units.speed.convert(point.speedKmh),
    }));
    return [{ points, color }];
  }, [speedPoints, units, color]);

  return (
    <Column gap="xxl">
      <Row justify="space-between">
        <AppText role="heading" variant="bodyStrong">
          {t('stats.speed')}
        </AppText>
        <SpeedLegend maxSpeedKmh={run.maxSpeedKmh} />
      </Row>
      <AreaChart
        startsAtZero
        label={t('run.speedChart')}
        series={series}
        height={height}
        formatX={(timestamp) => formatTimer((timestamp - run.startT) / MS_PER_SECOND).text}
        formatY={(speed) => formatCount(speed).text}
        renderOverlay={(scales) => (
          <SpeedCursor speedPoints={speedPoints} cursorStore={cursorStore} scales={scales} />
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  ramp: { borderRadius: radii.pill, overflow: 'hidden' },
  rampStop: { width: 14, height: 6 },
});
