import { analyzeTrack } from '@core/track/analyzeTrack';
import { buildArea } from '@test/factories/areas';
import { buildGondolaDayPoints, GONDOLA } from '@test/factories/gondolaDay';
import { buildLift } from '@test/factories/mapFeatures';
import { buildTrackFileDay } from '@test/factories/trackFiles';
import { buildDescent, buildStop } from '@test/factories/tracks';
import {
  buildDayPoints,
  createSyncFixture,
  DAY_AREA,
  FIRST_RUN_EDITS,
  flushPendingWork,
} from '@test/fixtures/sync';

import { IMPORT_REQUEST_TIMEOUT_MS } from './dayMap';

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

test('a day whose only descent is a gondola ride keeps the area of the gondola', async () => {
  const { areaData, launchDevice } = createSyncFixture();
  const gondolaArea = areaData.addArea(buildArea({ bbox: [14.5, 46.281, 14.6, 46.35] }), [GONDOLA]);
  areaData.addArea(buildArea({ id: 'village', bbox: [14.5, 46.25, 14.6, 46.279] }), []);
  const device = await launchDevice();
  await device.areaCatalog.getFeatures(gondolaArea.id);
  const walkToVillage = buildDescent({ verticalM: 0, distanceM: 800, durationSec: 600 });

  await device.recordDay(buildGondolaDayPoints([walkToVillage, buildStop({ durationSec: 1800 })]));

  expect(device.daysStore.getState().days).toMatchObject([{ areaId: gondolaArea.id, runCount: 0 }]);
});

describe('an import', () => {
  async function setUpImport() {
    const { areaData, launchDevice, server } = createSyncFixture();
    areaData.addArea(DAY_AREA, [GONDOLA]);
    const { daysStore } = await launchDevice();
    return { server, daysStore, importDay: daysStore.getState().importDay };
  }

  test('never shows totals without the map while the server replies', async () => {
    const { daysStore, importDay } = await setUpImport();
    const runCounts = new Set<number>();
    daysStore.subscribe(({ days }) => days.forEach((day) => runCounts.add(day.runCount)));

    await importDay(buildTrackFileDay({ points: buildGondolaDayPoints() }));
    await flushPendingWork();

    expect([...runCounts]).toEqual([0]);
  });

  test('of several days waits for a slow map only once', async () => {
    const { daysStore, importDay, server } = await setUpImport();
    void server.failures.holdNextReply(/features/);

    void importDay(buildTrackFileDay({ points: buildDayPoints(-1) }));
    void importDay(buildTrackFileDay({ points: buildDayPoints() }));
    await jest.advanceTimersByTimeAsync(IMPORT_REQUEST_TIMEOUT_MS);

    expect(daysStore.getState().days).toHaveLength(2);
  });
});
