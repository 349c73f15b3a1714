import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../components/AppText';
import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { useLayoutSize } from '../useLayoutSize';
import { createHorizontalPan, getAdjustableProps } from './adjustable';
import type { ChartScales } from './AreaChart';

const DOT_SIZE = 12;
const ACCESSIBILITY_STEP_COUNT = 40;

export interface CursorReading {
  x: number;
  /** Null where the chart has no value. */
  y: number | null;
  text: string;
}

interface ChartCursorProps {
  /** Read by screen readers. */
  label: string;
  scales: ChartScales;
  /** Null hides the cursor until the user moves it. */
  reading: CursorReading | null;
  onMove: (x: number) => void;
}

function CursorMark({
  scales: { xScale, yScale },
  reading,
}: {
  scales: ChartScales;
  reading: CursorReading;
}): ReactNode {
  const { primary: backgroundColor, surface: borderColor } = useColors();
  const tooltipSize = useLayoutSize();
  const [, plotRight = 0] = xScale.range();
  const [baseline = 0] = yScale.range();
  const left = xScale(reading.x);
  const tooltipLeft = Math.min(left - tooltipSize.width / 2, plotRight - tooltipSize.width);
  return (
    <>
      <View style={[styles.line, { left, height: baseline, backgroundColor }]} />
      {reading.y !== null && (
        <View
          style={[styles.dot, { left, top: yScale(reading.y), backgroundColor, borderColor }]}
        />
      )}
      <View
        onLayout={tooltipSize.onLayout}
        style={[
          styles.tooltip,
          { backgroundColor, transform: [{ translateX: Math.max(0, tooltipLeft) }] },
        ]}
      >
        <AppText variant="secondaryStrong" color="onPrimary" numberOfLines={1}>
          {reading.text}
        </AppText>
      </View>
    </>
  );
}

/** An `AreaChart` overlay that follows a drag or a tap. Its tooltip stands above the chart. */
export function ChartCursor({ label, scales, reading, onMove }: ChartCursorProps): ReactNode {
  const { xScale } = scales;
  const [plotLeft = 0, plotRight = 0] = xScale.range();

  function moveToPixel({ x }: { x: number }): void {
    onMove(xScale.invert(x));
  }

  function moveByStep(direction: number): void {
    const stepWidth = (plotRight - plotLeft) / ACCESSIBILITY_STEP_COUNT;
    moveToPixel({ x: reading ? xScale(reading.x) + direction * stepWidth : plotLeft });
  }

  const gesture = Gesture.Race(
    createHorizontalPan().onUpdate(moveToPixel),
    Gesture.Tap().runOnJS(true).maxDistance(spacing.sm).onStart(moveToPixel),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(label, reading?.text, moveByStep)}
        style={StyleSheet.absoluteFill}
      >
        {reading && <CursorMark scales={scales} reading={reading} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, width: 1, marginLeft: -0.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  tooltip: {
    position: 'absolute',
    left: 0,
    bottom: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
