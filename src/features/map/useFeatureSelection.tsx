import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFeatureDetail, type FeatureDetail } from '@core/area/featureDetail';
import type { MapFeature } from '@core/area/types';
import { useBackButton } from '@features/common/useBackButton';
import type { SkiMapProps } from '@features/skiMap/SkiMap';
import { mapColors, radii } from '@ui/tokens';

type Highlight = Pick<SkiMapProps, 'bands' | 'markers'>;

interface FeatureSelection {
  detail: FeatureDetail | null;
  highlight: Highlight | null;
  selectFeature: (feature: MapFeature | null) => void;
}

function createHighlight(detail: FeatureDetail): Highlight {
  if (detail.type === 'line') {
    return {
      bands: detail.parts.map(({ geometry: { coordinates } }) => ({
        coordinates,
        color: mapColors.highlight,
      })),
    };
  }
  const [lon, lat] = detail.parts[0].geometry.coordinates;
  const element = <View style={styles.ring} />;
  return { markers: [{ id: detail.properties.id, coordinate: [lon, lat], element }] };
}

/** The selection ends when `features` changes or Android's back button is pressed. */
export function useFeatureSelection(features: readonly MapFeature[] | undefined): FeatureSelection {
  const [feature, setFeature] = useState<MapFeature | null>(null);
  const detail = useMemo(
    () => (feature && features?.includes(feature) ? getFeatureDetail(feature, features) : null),
    [feature, features],
  );
  const highlight = useMemo(() => detail && createHighlight(detail), [detail]);
  if (feature && !detail) {
    setFeature(null);
  }
  useBackButton(() => setFeature(null), useIsFocused() && detail !== null);
  return { detail, highlight, selectFeature: (pressedFeature) => setFeature(pressedFeature) };
}

const styles = StyleSheet.create({
  ring: {
    width: 42,
    height: 42,
    borderRadius: radii.pill,
    borderWidth: 7,
    borderColor: mapColors.highlight,
  },
});
