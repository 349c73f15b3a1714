import { MS_PER_HOUR } from '@core/time/constants';
import { createTestPhone, launchSignedIn } from '@test/createTestPhone';
import { buildArea } from '@test/factories/areas';
import { buildPiste } from '@test/factories/mapFeatures';
import { buildPlannedRoute } from '@test/factories/plannedRoutes';
import { createSyncFixture, flushPendingWork } from '@test/fixtures/sync';

const ROUTE = buildPlannedRoute();

async function shareRoute() {
  const { launchDevice, server } = createSyncFixture();
  const [first, second] = [await launchDevice(), await launchDevice()];
  const id = await first.plannedRoutesStore.getState().saveRoute(ROUTE);
  await flushPendingWork();
  return { first, second, id, server };
}

test('a saved route reaches the other device with its geometry', async () => {
  const { second, id } = await shareRoute();

  expect(second.plannedRoutesStore.getState().routes).toMatchObject([
    { id, steps: ROUTE.steps, backup: { state: 'synced' } },
  ]);
});

test('the newer rename wins although the older one is uploaded last', async () => {
  const { first, second, id, server } = await shareRoute();
  await Promise.all([first.setOnline(false), second.setOnline(false)]);
  await second.plannedRoutesStore.getState().renameRoute(id, 'Older');
  first.services.clock.advanceTime(MS_PER_HOUR);
  server.clock.advanceTime(MS_PER_HOUR);
  await first.plannedRoutesStore.getState().renameRoute(id, 'Newer');

  await first.setOnline(true);
  await second.setOnline(true);

  expect(second.plannedRoutesStore.getState().routes).toMatchObject([{ name: 'Newer' }]);
});

test('saving a route that another device has deleted adds a new one', async () => {
  const { first, second, id } = await shareRoute();
  await first.plannedRoutesStore.getState().deleteRoute(id);
  await flushPendingWork();

  const savedId = await second.plannedRoutesStore.getState().saveRoute({ ...ROUTE, id });
  await flushPendingWork();

  expect(first.plannedRoutesStore.getState().routes).toMatchObject([{ id: savedId }]);
});

test('refuses a route above the feature limit', async () => {
  const { first } = await shareRoute();
  const steps = Array.from({ length: 501 }, () => ROUTE.steps).flat();

  await expect(first.plannedRoutesStore.getState().saveRoute({ ...ROUTE, steps })).rejects.toThrow(
    'MAX_ROUTE_FEATURE_COUNT=500',
  );
});

test('refuses a route whose UTF-8 size exceeds the body limit', async () => {
  const { first } = await shareRoute();
  const { properties, geometry } = buildPiste({ name: 'ö'.repeat(600_000) });
  const steps = [{ feature: properties, coordinates: geometry.coordinates }];

  await expect(first.plannedRoutesStore.getState().saveRoute({ ...ROUTE, steps })).rejects.toThrow(
    'MAX_ROUTE_CONTENT_BYTES',
  );
});

test('restores the route options after a restart', async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  const firstLaunch = await launchSignedIn(phone);
  await firstLaunch.account.plannedRoutesStore
    .getState()
    .updateRouteOptions({ maxDifficulty: 'easy' });

  const { account } = await launchSignedIn(phone);

  expect(account.plannedRoutesStore.getState().routeOptions).toEqual({
    maxDifficulty: 'easy',
    avoidDragLifts: false,
  });
});

test('a saved route keeps its geometry when its piste is removed from the map', async () => {
  const { areaData, launchDevice } = createSyncFixture();
  const device = await launchDevice();
  await device.plannedRoutesStore.getState().saveRoute(ROUTE);
  areaData.addArea(buildArea({ dataVersion: 2 }), []);
  await device.areaCatalog.refreshArea(ROUTE.areaId);
  device.terminateApp();

  const relaunched = await launchDevice({ services: device.services });

  expect(relaunched.plannedRoutesStore.getState().routes).toMatchObject([{ steps: ROUTE.steps }]);
});
