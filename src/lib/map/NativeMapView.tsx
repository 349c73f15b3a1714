import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  Marker,
  RasterSource,
  type CameraRef,
  type MapRef,
  type PressEvent,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useId, useRef, useState, type ReactNode } from 'react';

import {
  CAMERA_ANIMATION_MS,
  MAX_CAMERA_ZOOM,
  PRESS_RADIUS_PX,
  type MapOverlay,
  type MapViewProps,
  type RasterTiles,
} from '@services/mapView';

/** Mount order does not set the z-order, so each layer is inserted below its own hidden anchor. */
function getAnchorId(layerId: string): string {
  return `${layerId}-anchor`;
}

function createMapStyle({
  backgroundColor,
  glyphsUrl,
  overlays,
}: MapViewProps): StyleSpecification {
  const layerIds = [
    'offlineTiles',
    'onlineTiles',
    ...overlays.flatMap(({ layers }) => layers.map(({ id }) => id)),
  ];
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      ...layerIds.map(
        (id) =>
          ({ id: getAnchorId(id), type: 'background', layout: { visibility: 'none' } }) as const,
      ),
    ],
  };
}

/** A source reads `tiles` only when it is created, so a new template needs a new `key`. */
function TileSource({ layerId, tiles }: { layerId: string; tiles: RasterTiles }): ReactNode {
  const sourceId = useId();
  return (
    <RasterSource
      id={sourceId}
      tiles={[tiles.urlTemplate]}
      tileSize={256}
      minzoom={tiles.minZoom}
      maxzoom={tiles.maxZoom}
    >
      <Layer id={`${sourceId}-layer`} type="raster" beforeId={getAnchorId(layerId)} />
    </RasterSource>
  );
}

// Memoized, because the source serializes `data` on each render.
const OverlaySource = memo(function OverlaySource({
  id,
  data,
  layers,
  sourceOptions,
}: MapOverlay): ReactNode {
  return (
    <GeoJSONSource id={id} data={data} {...sourceOptions}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={getAnchorId(layer.id)} />
      ))}
    </GeoJSONSource>
  );
});

export function NativeMapView(props: MapViewProps): ReactNode {
  const {
    images,
    offlineTiles,
    onlineTiles,
    overlays,
    markers,
    pressableLayerIds,
    camera,
    onPress,
    onGestureStart,
    onViewportChange,
  } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const hasCameraMovedRef = useRef(false);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useEffect(() => {
    if (isStyleLoaded && camera) {
      const duration = hasCameraMovedRef.current ? CAMERA_ANIMATION_MS : 0;
      hasCameraMovedRef.current = true;
      void cameraRef.current?.setStop({
        ...camera.target,
        padding: camera.padding,
        duration,
        easing: 'ease',
      });
    }
  }, [isStyleLoaded, camera]);

  async function handlePress({ lngLat, point: [x, y] }: PressEvent): Promise<void> {
    if (mapRef.current) {
      const [zoom, features] = await Promise.all([
        mapRef.current.getZoom(),
        mapRef.current.queryRenderedFeatures(
          [
            [x - PRESS_RADIUS_PX, y - PRESS_RADIUS_PX],
            [x + PRESS_RADIUS_PX, y + PRESS_RADIUS_PX],
          ],
          { layers: pressableLayerIds },
        ),
      ]);
      onPress({ coordinate: lngLat, zoom, features });
    }
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={createMapStyle(props)}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      touchRotate={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onPress={(event) => void handlePress(event.nativeEvent)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGestureStart?.()}
      onRegionDidChange={({ nativeEvent: { center, zoom, bounds, userInteraction } }) =>
        onViewportChange?.({ center, zoom, bounds, isUserInteraction: userInteraction })
      }
    >
      <Camera ref={cameraRef} maxZoom={MAX_CAMERA_ZOOM} />
      <Images images={images} />
      {offlineTiles && (
        <TileSource key={offlineTiles.urlTemplate} layerId="offlineTiles" tiles={offlineTiles} />
      )}
      {onlineTiles && (
        <TileSource key={onlineTiles.urlTemplate} layerId="onlineTiles" tiles={onlineTiles} />
      )}
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
      {markers.map(({ id, coordinate, element }) => (
        <Marker key={id} id={id} lngLat={coordinate}>
          {element}
        </Marker>
      ))}
    </Map>
  );
}
