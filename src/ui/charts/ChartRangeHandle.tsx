import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '../components/Icon';
import { useColors } from '../theme';
import { radii, spacing, touchTargets } from '../tokens';
import { createHorizontalPan, getAdjustableProps } from './adjustable';
import type { ChartScales } from './AreaChart';

const GRIP_WIDTH = 22;
/** How far the touch target reaches into the range. Both grips stay reachable when they meet. */
const INNER_REACH = spacing.sm;

interface ChartRangeHandleProps {
  /** The side of the selected range that this handle limits. */
  side: 'left' | 'right';
  label: string;
  valueText: string;
  scales: ChartScales;
  x: number;
  /** The offset of one screen reader step. */
  stepX: number;
  onMoveBy: (offsetX: number) => void;
}

/** An `AreaChart` overlay that dims the plot beyond `x`. The chart needs a margin for the grip. */
export function ChartRangeHandle({
  side,
  label,
  valueText,
  scales: { xScale, yScale },
  x,
  stepX,
  onMoveBy,
}: ChartRangeHandleProps): ReactNode {
  const colors = useColors();
  const [minX = 0, maxX = 0] = xScale.domain();
  const [plotLeft = 0, plotRight = 0] = xScale.range();
  const [height = 0] = yScale.range();
  const dimmedWidth = side === 'left' ? xScale(x) : plotRight - xScale(x);
  const gesture = createHorizontalPan().onChange(({ changeX }) =>
    onMoveBy((changeX * (maxX - minX)) / (plotRight - plotLeft)),
  );
  return (
    <>
      <View
        style={[
          styles.dimmer,
          { [side]: 0, width: dimmedWidth, height, backgroundColor: colors.surfaceVariant },
        ]}
      />
      <GestureDetector gesture={gesture}>
        <View
          {...getAdjustableProps(label, valueText, (direction) => onMoveBy(direction * stepX))}
          style={[
            styles.target,
            { [side]: dimmedWidth + INNER_REACH - touchTargets.standard, height },
          ]}
        >
          <View style={[styles.grip, styles[`${side}Grip`], { backgroundColor: colors.primary }]}>
            <Icon name="drag-vertical-variant" size={20} color="onPrimary" />
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  dimmer: { position: 'absolute', top: 0, opacity: 0.8, pointerEvents: 'none' },
  target: { position: 'absolute', top: 0, width: touchTargets.standard },
  grip: {
    position: 'absolute',
    width: GRIP_WIDTH,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  leftGrip: { right: INNER_REACH, borderTopLeftRadius: radii.sm, borderBottomLeftRadius: radii.sm },
  rightGrip: {
    left: INNER_REACH,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
  },
});
