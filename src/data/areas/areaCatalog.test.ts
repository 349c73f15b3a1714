import { ServerUnreachableError } from '@core/errors/requestErrors';
import { createTestAccountContext } from '@test/createTestAccountContext';
import { createTestServices } from '@test/createTestServices';
import { buildArea, buildMapLayers } from '@test/factories/areas';
import { buildLift, buildPiste } from '@test/factories/mapFeatures';
import { addAreaRoutes } from '@test/server/areaRoutes';
import { InMemoryServer } from '@test/server/inMemoryServer';

import { createAreaCatalog } from './areaCatalog';

const AREA = buildArea({ name: 'Sölden' });
const FEATURES = [buildPiste()];
const POSITION = { lat: 46, lon: 14 };

async function setUpCatalog() {
  const server = new InMemoryServer();
  server.addUser();
  const areaData = addAreaRoutes(server);
  areaData.addArea(AREA, FEATURES);
  const services = createTestServices(server);
  const catalog = createAreaCatalog(await createTestAccountContext(services));

  async function restartOffline(userId?: string) {
    services.network.setOnline(false);
    return createAreaCatalog(await createTestAccountContext(services, { userId }));
  }

  function countFeatureDownloads() {
    return server.requestLines.filter((line) => line.endsWith('/features')).length;
  }

  return { server, areaData, services, catalog, restartOffline, countFeatureDownloads };
}

afterEach(() => jest.restoreAllMocks());

test('opens a viewed area after an offline restart', async () => {
  const { catalog, restartOffline } = await setUpCatalog();
  await catalog.getFeatures(AREA.id);

  const offlineCatalog = await restartOffline();

  expect(await offlineCatalog.getArea(AREA.id)).toEqual(AREA);
  expect(await offlineCatalog.getFeatures(AREA.id)).toEqual(FEATURES);
});

test('sends no request for cached data', async () => {
  const { server, catalog } = await setUpCatalog();
  await Promise.all([catalog.getFeatures(AREA.id), catalog.getMapLayers()]);
  const requestCount = server.requestLines.length;

  await Promise.all([
    catalog.getArea(AREA.id),
    catalog.getFeatures(AREA.id),
    catalog.getMapLayers(),
  ]);

  expect(server.requestLines).toHaveLength(requestCount);
});

test('retries a failed download on the next call', async () => {
  const { server, catalog } = await setUpCatalog();
  server.failures.add('unreachable', { pattern: /features/, count: 1 });

  await expect(catalog.getFeatures(AREA.id)).rejects.toThrow(ServerUnreachableError);
  expect(await catalog.getFeatures(AREA.id)).toEqual(FEATURES);
});

test('shares one download between concurrent calls', async () => {
  const { catalog, countFeatureDownloads } = await setUpCatalog();

  await Promise.all([catalog.getFeatures(AREA.id), catalog.refreshArea(AREA.id)]);

  expect(countFeatureDownloads()).toBe(1);
});

test('keeps the identity of the features while dataVersion is unchanged', async () => {
  const { catalog } = await setUpCatalog();
  const features = await catalog.getFeatures(AREA.id);

  expect((await catalog.refreshArea(AREA.id)).features).toBe(features);
});

test('replaces the features when dataVersion changes', async () => {
  const { areaData, catalog, restartOffline } = await setUpCatalog();
  await catalog.getFeatures(AREA.id);
  areaData.addArea({ ...AREA, dataVersion: 2 }, [buildLift()]);
  // A search stores the new dataVersion of the area before its features are refreshed.
  await catalog.searchAreas('solden', null);

  await catalog.refreshArea(AREA.id);

  expect(await (await restartOffline()).getFeatures(AREA.id)).toEqual([buildLift()]);
});

test('returns downloaded features when storage is full', async () => {
  const { services, catalog } = await setUpCatalog();
  jest.spyOn(console, 'error').mockImplementation();
  await services.database.execute('PRAGMA query_only = ON');

  expect(await catalog.getFeatures(AREA.id)).toEqual(FEATURES);
});

test('rejects a bounds query offline rather than report no area', async () => {
  const offlineCatalog = await (await setUpCatalog()).restartOffline();

  await expect(offlineCatalog.findAreasInBounds(AREA.bbox)).rejects.toThrow(ServerUnreachableError);
});

test('keeps exact bounds out of the URL', async () => {
  const { services, catalog } = await setUpCatalog();
  const fetchSpy = jest.spyOn(services.network, 'fetch');

  await catalog.findAreasInBounds([14.01234, 46.01234, 14.01235, 46.01235]);

  expect(fetchSpy.mock.lastCall?.[0].url).toMatch(/\?bbox=14&bbox=46&bbox=14\.1&bbox=46\.1$/);
});

test('finds the cached areas that intersect a bounding box', async () => {
  const { areaData, catalog } = await setUpCatalog();
  areaData.addArea(buildArea({ id: 'distant', bbox: [15, 46, 15.1, 46.1] }));
  await catalog.findAreasInBounds([10, 40, 20, 50]);

  expect(await catalog.findCachedAreasInBounds([14, 46, 14.5, 46.5])).toEqual([AREA]);
});

test('searches the server when online', async () => {
  const { catalog } = await setUpCatalog();

  expect(await catalog.searchAreas('solden', POSITION)).toEqual({
    matches: [{ area: AREA, distanceM: 0 }],
    isFromCache: false,
  });
});

test('searches cached areas by name and position when offline', async () => {
  const { catalog, restartOffline } = await setUpCatalog();
  await catalog.getArea(AREA.id);
  const offlineCatalog = await restartOffline();
  const expected = { matches: [{ area: AREA, distanceM: 0 }], isFromCache: true };

  expect(await offlineCatalog.searchAreas('solden', POSITION)).toEqual(expected);
  expect(await offlineCatalog.findNearestAreas(POSITION)).toEqual(expected);
});

test('lists each recent area once, the latest first', async () => {
  const { areaData, catalog } = await setUpCatalog();
  const otherArea = areaData.addArea(buildArea({ id: 'other' }));
  await catalog.findNearestAreas(POSITION);

  for (const { id } of [AREA, otherArea, AREA]) {
    await catalog.addRecentArea(id);
  }

  expect(await catalog.getRecentAreas()).toEqual([AREA, otherArea]);
});

test('keeps recent areas per user', async () => {
  const { catalog, restartOffline } = await setUpCatalog();
  await catalog.getArea(AREA.id);
  await catalog.addRecentArea(AREA.id);

  expect(await (await restartOffline('user-2')).getRecentAreas()).toEqual([]);
});

test('stores refreshed map layers', async () => {
  const { areaData, catalog, restartOffline } = await setUpCatalog();
  await catalog.getMapLayers();
  areaData.mapLayers = buildMapLayers({ tileCacheMaxAgeDays: 0 });

  await catalog.refreshMapLayers();

  expect(await (await restartOffline()).getMapLayers()).toEqual(areaData.mapLayers);
});
