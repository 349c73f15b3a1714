import type { ReactNode } from 'react';

import type { MapFeature } from '@core/area/types';
import { toLatLon } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';
import { useServices } from '@features/common/appContext';
import type {
  CameraTarget,
  MapCamera,
  MapMarker,
  MapPressEvent,
  MapViewport,
} from '@services/mapView';
import { mapColors } from '@ui/tokens';

import { findPressedFeature } from './findPressedFeature';
import { PRESSABLE_LAYER_IDS } from './layers/areaLayers';
import { useBaseSources } from './useBaseSources';
import { useMapCamera } from './useMapCamera';
import { useOverlays, type MapContent } from './useOverlays';

const CLUSTER_ZOOM_STEP = 2;
const IMAGES = {
  hut: require('../../../assets/map/hut.png'),
  restaurant: require('../../../assets/map/restaurant.png'),
};

export interface SkiMapProps extends MapContent {
  /** The camera moves whenever this object changes, so memoize it. */
  cameraTarget: CameraTarget | null;
  /** The edges that other views cover. The camera waits while it is null. */
  padding: MapCamera['padding'] | null;
  markers?: readonly MapMarker[];
  onPress?: (feature: MapFeature | null, position: LatLon) => void;
  onGestureStart?: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
}

export function SkiMap({
  cameraTarget,
  padding,
  markers = [],
  onPress,
  onGestureStart,
  onViewportChange,
  ...content
}: SkiMapProps): ReactNode {
  const { MapView } = useServices();
  const baseSources = useBaseSources(content.area?.id);
  const overlays = useOverlays(content);
  const { camera, moveCamera, releaseCamera } = useMapCamera(cameraTarget, padding);

  function handlePress(event: MapPressEvent): void {
    const feature = findPressedFeature(event, content.features ?? []);
    if (feature === 'cluster') {
      moveCamera({ center: event.coordinate, zoom: event.zoom + CLUSTER_ZOOM_STEP });
    } else {
      onPress?.(feature, toLatLon(event.coordinate));
    }
  }

  return (
    <MapView
      {...baseSources}
      backgroundColor={mapColors.background}
      images={IMAGES}
      overlays={overlays}
      markers={markers}
      pressableLayerIds={PRESSABLE_LAYER_IDS}
      camera={camera}
      onPress={handlePress}
      onGestureStart={() => {
        releaseCamera();
        onGestureStart?.();
      }}
      onViewportChange={onViewportChange}
    />
  );
}
