import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import { addProtocol, Map as MapLibreMap, Marker, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import {
  CAMERA_ANIMATION_MS,
  MAX_CAMERA_ZOOM,
  PRESS_RADIUS_PX,
  type MapMarker,
  type MapViewProps,
} from '@services/mapView';
import type { NetworkService } from '@services/network';

import { FILE_STORE_SCHEME, readFileStoreUri } from '../fileStore';
import { createMapStyle } from './mapStyle';

setWorkerUrl('/maplibre-gl-worker.mjs');
addProtocol(FILE_STORE_SCHEME, async ({ url }) => ({ data: await readFileStoreUri(url) }));
addProtocol('offline', () => Promise.reject(new Error('isAirplaneMode is true')));

function PreviewMarker({ map, coordinate, element }: MapMarker & { map: MapLibreMap }): ReactNode {
  const [container] = useState(() => document.createElement('div'));
  const [lon, lat] = coordinate;
  useEffect(() => {
    const marker = new Marker({ element: container }).setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, container, lon, lat]);
  return createPortal(element, container);
}

export default function PreviewMapView(
  props: MapViewProps & { network: NetworkService },
): ReactNode {
  const { camera, images, markers, network } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  // A hidden screen has no size, so no bounds fit in it.
  const [hasSize, setHasSize] = useState(false);
  const appliedCameraRef = useRef<MapViewProps['camera']>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    if (container === null) {
      return;
    }
    const newMap = new MapLibreMap({
      container,
      style: { version: 8, sources: {}, layers: [] },
      maxZoom: MAX_CAMERA_ZOOM,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
      locale: { 'Map.Title': '', 'Marker.Title': '' },
      transformRequest: (url) => ({
        url: url.startsWith('http') && !network.isOnline() ? 'offline://' : url,
      }),
    });
    // End-to-end tests reach the map through its element.
    Object.assign(container, { map: newMap });
    newMap.on('error', ({ error }) => console.warn(error.message));
    newMap.on('click', ({ lngLat, point: { x, y } }) => {
      const features = newMap.queryRenderedFeatures(
        [
          [x - PRESS_RADIUS_PX, y - PRESS_RADIUS_PX],
          [x + PRESS_RADIUS_PX, y + PRESS_RADIUS_PX],
        ],
        { layers: getProps().pressableLayerIds },
      );
      getProps().onPress({ coordinate: lngLat.toArray(), zoom: newMap.getZoom(), features });
    });
    // Not `movestart`: a camera move resets the drag handler before that fires.
    for (const type of ['mousedown', 'touchstart', 'wheel'] as const) {
      newMap.on(type, () => getProps().onGestureStart?.());
    }
    newMap.on('moveend', ({ originalEvent }) => {
      const [[west, south], [east, north]] = newMap.getBounds().toArray();
      getProps().onViewportChange?.({
        center: newMap.getCenter().toArray(),
        zoom: newMap.getZoom(),
        bounds: [west, south, east, north],
        isUserInteraction: originalEvent instanceof UIEvent,
      });
    });
    const resizeObserver = new ResizeObserver(() => setHasSize(container.clientWidth > 0));
    resizeObserver.observe(container);
    let isMounted = true;
    void Promise.all([loadImages(images), newMap.once('load')]).then(([loadedImages]) => {
      if (isMounted) {
        loadedImages.forEach(([name, image]) => newMap.addImage(name, image));
        setMap(newMap);
      }
    });
    return () => {
      isMounted = false;
      resizeObserver.disconnect();
      newMap.remove();
    };
  }, [images, network]);

  // MapLibre applies only the difference from the current style.
  useEffect(() => void map?.setStyle(createMapStyle(props), { validate: false }));

  useEffect(() => {
    if (map && camera && hasSize && camera !== appliedCameraRef.current) {
      const { target, padding } = camera;
      const duration = appliedCameraRef.current ? CAMERA_ANIMATION_MS : 0;
      appliedCameraRef.current = camera;
      if (map.getCanvas().clientWidth !== map.getContainer().clientWidth) {
        map.resize();
      }
      if ('bounds' in target) {
        map.fitBounds(target.bounds, { padding, duration, linear: true });
      } else {
        map.easeTo({
          center: target.center,
          zoom: target.zoom ?? map.getZoom(),
          offset: [0, (padding.top - padding.bottom) / 2],
          duration,
        });
      }
    }
  }, [map, camera, hasSize]);

  return (
    <>
      <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0 }} />
      {map && markers.map((marker) => <PreviewMarker key={marker.id} map={map} {...marker} />)}
    </>
  );
}

function loadImages(images: MapViewProps['images']): Promise<[string, ImageBitmap][]> {
  return Promise.all(
    Object.entries(images).map(async ([name, asset]): Promise<[string, ImageBitmap]> => {
      const response = await fetch(Asset.fromModule(asset).uri);
      return [name, await createImageBitmap(await response.blob())];
    }),
  );
}
