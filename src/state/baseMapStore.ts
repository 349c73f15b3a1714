import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapLayers } from '@core/area/mapLayers';
import { isRequestError } from '@core/errors/requestErrors';
import { MS_PER_DAY } from '@core/time/constants';
import type { AccountContext } from '@data/accountContext';
import type { AreaCatalog } from '@data/areas/areaCatalog';
import type { Services } from '@services/services';

import { subscribeToResume } from './subscribeToResume';

const SATELLITE_KEY = 'prefersSatellite';
const CACHE_CLEARED_AT_KEY = 'tileCacheClearedAt';

interface BaseMapState {
  /** Null until the server has answered once on this device. */
  layers: MapLayers | null;
  /** Applies only while the user has Pro and the server has imagery. */
  prefersSatellite: boolean;
  setPrefersSatellite(prefersSatellite: boolean): Promise<void>;
}

export type BaseMapStore = StoreApi<BaseMapState>;

/** The tile provider's terms limit how long viewed tiles may be kept. */
async function clearExpiredTileCache(
  { clearTileCache, clock, keyValueStore }: Services,
  maxAgeDays: number,
): Promise<void> {
  const clearedAt = Number(await keyValueStore.getItem(CACHE_CLEARED_AT_KEY));
  if (Math.abs(clock.getTime() - clearedAt) >= maxAgeDays * MS_PER_DAY) {
    await clearTileCache();
    await keyValueStore.setItem(CACHE_CLEARED_AT_KEY, String(clock.getTime()));
  }
}

export async function loadBaseMapStore(
  context: AccountContext,
  areaCatalog: AreaCatalog,
): Promise<BaseMapStore> {
  const { keyValueStore } = context.services;
  const storedPreference = await keyValueStore.getItem(SATELLITE_KEY);
  const store = createStore<BaseMapState>((setState) => ({
    layers: null,
    prefersSatellite: storedPreference === 'true',
    async setPrefersSatellite(prefersSatellite) {
      setState({ prefersSatellite });
      await keyValueStore.setItem(SATELLITE_KEY, String(prefersSatellite));
    },
  }));

  async function refreshLayers(): Promise<void> {
    try {
      const cachedLayers = await areaCatalog.getMapLayers();
      store.setState({ layers: cachedLayers });
      await clearExpiredTileCache(context.services, cachedLayers.tileCacheMaxAgeDays);
      store.setState({ layers: await areaCatalog.refreshMapLayers() });
    } catch (error) {
      if (!isRequestError(error)) {
        throw error;
      }
    }
  }

  subscribeToResume(context, () => void refreshLayers());
  void refreshLayers();
  return store;
}
