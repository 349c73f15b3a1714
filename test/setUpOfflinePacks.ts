import { sum } from 'd3-array';

import type { MapLayers } from '@core/area/mapLayers';
import { createAreaCatalog } from '@data/areas/areaCatalog';
import { loadOfflinePacksStore } from '@state/offlinePacksStore';

import { createTestAccountContext } from './createTestAccountContext';
import { createTestServices } from './createTestServices';
import { buildArea, buildMapLayers } from './factories/areas';
import { buildLift, buildPiste } from './factories/mapFeatures';
import { FakeTileHost, TILE_HOST_URL } from './fakes/fakeTileHost';
import { addAreaRoutes } from './server/areaRoutes';
import { InMemoryServer } from './server/inMemoryServer';

export const PACK_AREA = buildArea({ bbox: [13.99, 45.99, 14.01, 46.01] });
export const PACK_FEATURES = [buildPiste(), buildLift()];

const MAP_LAYERS = buildMapLayers({
  standard: {
    urlTemplate: `${TILE_HOST_URL}/tiles/{z}/{x}/{y}.png`,
    maxZoom: 20,
    attribution: '',
    attributionUrl: null,
    logoUrl: null,
  },
  glyphsUrl: `${TILE_HOST_URL}/glyphs/{fontstack}/{range}.pbf`,
  tileCacheMaxAgeDays: 30,
});

/** A phone with the offline packs store of a pro user. Requires Jest's fake timers. */
export async function setUpOfflinePacks(layerOverrides: Partial<MapLayers> = {}) {
  const server = new InMemoryServer();
  const user = server.addUser();
  const areaData = addAreaRoutes(server);
  areaData.addArea(PACK_AREA, PACK_FEATURES);
  areaData.mapLayers = { ...MAP_LAYERS, ...layerOverrides };
  const tileHost = new FakeTileHost();
  const services = createTestServices({
    handleRequest: (request) =>
      (request.url.startsWith(TILE_HOST_URL) ? tileHost : server).handleRequest(request),
  });
  const { fileStore } = services;
  const entitlement = { isPro: true };

  async function launchApp({ id, token } = user) {
    const context = await createTestAccountContext(services, { userId: id, token });
    const packContext = { ...context, areaCatalog: createAreaCatalog(context) };
    const store = await loadOfflinePacksStore(packContext, () => entitlement.isPro);
    await jest.runAllTimersAsync();
    return { context, store };
  }

  let app = await launchApp();

  return {
    entitlement,
    fileStore,
    server,
    services,
    tileHost,
    user,
    publishArea: areaData.addArea,
    getState: () => app.store.getState(),
    getPack: () => app.store.getState().packs[0],
    getStoredBytes: () => sum(fileStore.files.values(), ({ byteLength }) => byteLength),
    countStoredTiles: () =>
      [...fileStore.files.keys()].filter((path) => path.endsWith('.png')).length,
    signOut: () => app.context.dispose(),

    advanceTime(durationMs: number) {
      services.clock.advanceTime(durationMs);
      server.clock.advanceTime(durationMs);
    },

    /** Returns when the glyphs and the first tiles are stored. */
    async startDownload() {
      await app.store.getState().downloadPack(PACK_AREA);
      await jest.advanceTimersByTimeAsync(2500);
    },

    async completeDownload() {
      await app.store.getState().downloadPack(PACK_AREA);
      await jest.runAllTimersAsync();
    },

    async restartApp(signedInUser = user) {
      app.context.dispose();
      app = await launchApp(signedInUser);
    },
  };
}
