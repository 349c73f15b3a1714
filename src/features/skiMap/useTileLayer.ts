import { useStore } from 'zustand';

import type { TileLayer } from '@core/area/mapLayers';
import { useAccount } from '@features/common/appContext';

/** The base layer to draw: imagery for a Pro user who prefers it, else the standard map. */
export function useTileLayer(): { tileLayer: TileLayer | null; isSatellite: boolean } {
  const { baseMapStore, entitlementStore } = useAccount();
  const { layers, prefersSatellite } = useStore(baseMapStore);
  const isPro = useStore(entitlementStore, (state) => state.isPro);
  const satelliteLayer = isPro && prefersSatellite ? layers?.satellite : null;
  return {
    tileLayer: satelliteLayer ?? layers?.standard ?? null,
    isSatellite: Boolean(satelliteLayer),
  };
}
