import { analyzeTrack } from '@core/track/analyzeTrack';
import { buildLift } from '@test/factories/mapFeatures';
import {
  buildDayPoints,
  createSyncFixture,
  DAY_AREA,
  FIRST_RUN_EDITS,
  flushPendingWork,
} from '@test/syncFixture';

const AREA_FIELDS = { areaId: DAY_AREA.id, areaName: DAY_AREA.name };
const LIFT = buildLift({
  name: 'Summit Express',
  coordinates: buildDayPoints()
    .slice(30, 91)
    .map(({ lon, lat, altM }) => [lon, lat, altM ?? 0]),
});

async function recordOfflineDay() {
  const fixture = createSyncFixture();
  fixture.areaData.addArea(DAY_AREA, [LIFT]);
  const device = await fixture.launchDevice({ isOnline: false });
  return { ...fixture, device, dayId: await device.recordDay() };
}

test('gives a day recorded offline its area and map analysis at the next online launch', async () => {
  const { device, dayId, user, launchDevice } = await recordOfflineDay();
  device.terminateApp();

  await launchDevice({ services: device.services });

  expect(user.days.findRecord(dayId)).toMatchObject({
    ...AREA_FIELDS,
    analysis: analyzeTrack(buildDayPoints(), { features: [LIFT] }),
  });
});

test('uses a cached map without a connection', async () => {
  const { device } = await recordOfflineDay();
  await device.setOnline(true);
  await device.setOnline(false);

  const dayId = await device.recordDay(buildDayPoints(1));

  expect(await device.daysStore.getState().readDay(dayId)).toMatchObject({
    ...AREA_FIELDS,
    analysis: analyzeTrack(buildDayPoints(1), { features: [LIFT] }),
  });
});

test('looks up a day outside every area only once', async () => {
  const { server, launchDevice } = createSyncFixture();
  const device = await launchDevice();
  await device.recordDay();
  device.terminateApp();

  const relaunched = await launchDevice({ services: device.services });

  expect(relaunched.daysStore.getState().days).toMatchObject([{ areaId: null }]);
  expect(server.requestLines.filter((line) => line === 'GET /areas')).toHaveLength(1);
});

test('keeps an edit made while the map downloads', async () => {
  const { device, dayId, server } = await recordOfflineDay();
  const heldReply = server.failures.holdNextReply(/features/);
  await device.setOnline(true);

  await device.daysStore.getState().applyEdits(dayId, FIRST_RUN_EDITS);
  (await heldReply)();
  await flushPendingWork();

  expect(device.daysStore.getState().days).toMatchObject([{ ...AREA_FIELDS, runCount: 1 }]);
});

test('keeps an edit made on an offline device before the area was found', async () => {
  const { device, dayId, server, launchDevice } = await recordOfflineDay();
  const heldReply = server.failures.holdNextReply(/features/);
  await device.setOnline(true);
  const second = await launchDevice();
  await second.daysStore.getState().loadPoints(dayId);
  await second.setOnline(false);
  await second.daysStore.getState().applyEdits(dayId, FIRST_RUN_EDITS);

  server.clock.advanceTime(60_000);
  (await heldReply)();
  await flushPendingWork();
  await second.setOnline(true);

  expect(device.daysStore.getState().days).toMatchObject([{ ...AREA_FIELDS, runCount: 1 }]);
});
