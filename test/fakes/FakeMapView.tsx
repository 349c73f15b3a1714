import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@services/mapView';

/** Renders each overlay as `overlay-<id>`, and each feature with an id as a pressable `feature-<id>`. */
export function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map">
      {props.overlays
        .filter(({ data }) => data.features.length > 0)
        .map(({ id, data, layers }) => (
          <View key={id} testID={`overlay-${id}`}>
            {layers.some((layer) => props.pressableLayerIds.includes(layer.id)) &&
              data.features.map((feature, index) => (
                <Pressable
                  key={index}
                  testID={`feature-${feature.properties?.id}`}
                  onPress={() =>
                    props.onPress({ coordinate: [0, 0], zoom: 14, features: [feature] })
                  }
                />
              ))}
          </View>
        ))}
      {props.markers.map(({ id, element }) => (
        <View key={id}>{element}</View>
      ))}
    </View>
  );
}
