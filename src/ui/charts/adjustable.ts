import type { ViewProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { spacing } from '../tokens';

/** Leaves vertical drags to the enclosing sheet. Its callbacks run on the JavaScript thread. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.sm, spacing.sm]);
}

/** The screen reader's equivalent of a drag. */
export function getAdjustableProps(
  label: string,
  valueText: string | undefined,
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
