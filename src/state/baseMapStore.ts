import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapLayers } from '@core/area/mapLayers';
import { logUnexpectedError } from '@core/errors/logUnexpectedError';
import { MS_PER_DAY } from '@core/time/constants';
import type { AccountContext } from '@data/accountContext';
import type { AreaCatalog } from '@data/areas/areaCatalog';
import { createDeviceEntry } from '@data/keyValueEntry';
import type { Services } from '@services/services';

import { subscribeToResume } from './subscribeToResume';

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
  const clearedAtEntry = createDeviceEntry<number>(keyValueStore, 'tileCacheClearedAt');
  const clearedAt = (await clearedAtEntry.readValue()) ?? 0;
  if (Math.abs(clock.getTime() - clearedAt) >= maxAgeDays * MS_PER_DAY) {
    await clearTileCache();
    await clearedAtEntry.writeValue(clock.getTime());
  }
}

export async function loadBaseMapStore(
  context: AccountContext,
  areaCatalog: AreaCatalog,
): Promise<BaseMapStore> {
  const { keyValueStore } = context.services;
  const preferenceEntry = createDeviceEntry<boolean>(keyValueStore, 'prefersSatellite');
  const storedPreference = await preferenceEntry.readValue();
  const store = createStore<BaseMapState>((setState) => ({
    layers: null,
    prefersSatellite: storedPreference ?? false,
    async setPrefersSatellite(prefersSatellite) {
      setState({ prefersSatellite });
      await preferenceEntry.writeValue(prefersSatellite);
    },
  }));

  async function refreshLayers(): Promise<void> {
    const cachedLayers = await areaCatalog.getMapLayers();
    store.setState({ layers: cachedLayers });
    await clearExpiredTileCache(context.services, cachedLayers.tileCacheMaxAgeDays);
    store.setState({ layers: await areaCatalog.refreshMapLayers() });
  }

  subscribeToResume(context, () => void refreshLayers().catch(logUnexpectedError));
  refreshLayers().catch(logUnexpectedError);
  return store;
}
