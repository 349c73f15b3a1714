import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import type { MapViewProps } from '@services/mapView';

import { useTileLayer } from './useTileLayer';

/** The tiles and glyphs of a map. The area's offline pack shows wherever online tiles are missing. */
export function useBaseSources(
  areaId?: string,
): Pick<MapViewProps, 'glyphsUrl' | 'offlineTiles' | 'onlineTiles'> {
  const { baseMapStore, offlinePacksStore } = useAccount();
  const { tileLayer } = useTileLayer();
  const serverGlyphsUrl = useStore(baseMapStore, ({ layers }) => layers?.glyphsUrl);
  const packSource = useStore(
    offlinePacksStore,
    ({ packs }) => packs.find(({ area }) => area.id === areaId)?.installed?.mapSource,
  );

  return {
    glyphsUrl: packSource?.glyphsUrl ?? serverGlyphsUrl,
    offlineTiles: packSource?.tileUrlTemplate
      ? {
          urlTemplate: packSource.tileUrlTemplate,
          minZoom: packSource.minZoom,
          maxZoom: packSource.maxZoom,
        }
      : null,
    onlineTiles: tileLayer && {
      urlTemplate: tileLayer.urlTemplate,
      minZoom: 0,
      maxZoom: tileLayer.maxZoom,
    },
  };
}
