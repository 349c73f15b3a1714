import { groups } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { toCoordinate } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';
import type { StepSummary } from '@core/plannedRoute/summary';
import type { MapMarker } from '@services/mapView';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { mapColors, radii, spacing } from '@ui/tokens';

const MARKER_SIZE = 26;
const ENDPOINT_APPEARANCES = {
  start: { icon: 'ski', backgroundColor: mapColors.position },
  destination: { icon: 'flag-variant', backgroundColor: mapColors.track },
} as const;

function formatStepNumbers(numbers: number[]): string {
  return numbers.length > 2 ? `${numbers[0]}…${numbers.at(-1)}` : numbers.join(', ');
}

/** Steps that start at the same position, such as repeated rides of a lift, share a marker. */
export function createStepMarkers(steps: readonly StepSummary[]): MapMarker[] {
  const stepGroups = groups(steps, ({ startPosition }) => toCoordinate(startPosition).join());
  return stepGroups.flatMap(([id, group]) =>
    group.slice(0, 1).map(({ startPosition }) => ({
      id,
      coordinate: toCoordinate(startPosition),
      element: (
        <View aria-hidden style={styles.marker}>
          <AppText variant="captionStrong" color="onInverse" allowFontScaling={false}>
            {formatStepNumbers(group.map(({ number }) => number))}
          </AppText>
        </View>
      ),
    })),
  );
}

export function createEndpointMarker(id: 'start' | 'destination', position: LatLon): MapMarker {
  const { icon, backgroundColor } = ENDPOINT_APPEARANCES[id];
  return {
    id,
    coordinate: toCoordinate(position),
    element: (
      <View style={[styles.marker, styles.endpoint, { backgroundColor }]}>
        <Icon name={icon} size={18} color="onInverse" />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.plannedRoute,
    backgroundColor: mapColors.label,
    pointerEvents: 'none',
  },
  endpoint: {
    borderColor: mapColors.casing,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
