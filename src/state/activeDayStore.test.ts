import { getRecordedDurationMs, PointLimitError } from '@core/day/activeDay';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';
import { MAX_POINT_COUNT } from '@core/track/types';
import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { createMemoryDatabase } from '@test/fakes/memoryDatabase';
import { buildDayPoints, createSyncFixture } from '@test/fixtures/sync';

const POINTS = buildDayPoints();
const NO_EXPORT = { shouldExportHealth: false };

async function startRecording() {
  const fixture = createSyncFixture();
  const device = await fixture.launchDevice({ isOnline: false });
  const actions = device.activeDayStore.getState();
  await actions.startDay();
  const { services } = device;
  return {
    ...fixture,
    device,
    actions,
    services,
    clock: services.clock,
    database: services.database,
  };
}

test('stores fixes while no app instance is running', async () => {
  const { device, database, services, launchDevice } = await startRecording();
  device.terminateApp();

  await appendTrackPoints(database, POINTS);

  const relaunched = (await launchDevice({ services })).activeDayStore.getState();
  expect(relaunched.activeDay?.state).toBe('recording');
  expect(await relaunched.readPoints()).toEqual(POINTS);
});

test('reports that no day is recording on a database that was never opened', async () => {
  expect(await appendTrackPoints(createMemoryDatabase(), POINTS)).toBe(false);
});

test('ignores fixes during a pause and starts a new segment on resume', async () => {
  const { actions, database } = await startRecording();
  await appendTrackPoints(database, POINTS.slice(0, 2));
  await actions.pauseDay();
  await appendTrackPoints(database, POINTS.slice(2, 4));
  await actions.resumeDay();
  await appendTrackPoints(database, POINTS.slice(4, 5));

  expect((await actions.readPoints()).map((point) => point.segmentIndex)).toEqual([0, 0, 1]);
});

test('orders fixes and drops repeated timestamps', async () => {
  const { actions, database } = await startRecording();

  await appendTrackPoints(database, [...POINTS, ...POINTS].reverse());

  expect(await actions.readPoints()).toEqual(POINTS);
});

test.each([NaN, 91])('drops fixes with lat=%d and keeps the rest of the batch', async (lat) => {
  const { actions, database } = await startRecording();
  const invalidFixes = POINTS.map((point) => ({ ...point, t: point.t + 1, lat }));

  await appendTrackPoints(database, [...invalidFixes, ...POINTS]);

  expect(await actions.readPoints()).toEqual(POINTS);
});

test('reads only the points after a time', async () => {
  const { actions, database } = await startRecording();
  await appendTrackPoints(database, POINTS);

  expect(await actions.readPoints(POINTS[9]?.t)).toEqual(POINTS.slice(10));
});

test('refuses fixes above the point limit', async () => {
  const { actions, database } = await startRecording();
  await database.execute('UPDATE active_days SET point_count = ?', [MAX_POINT_COUNT - 2]);
  await appendTrackPoints(database, POINTS);

  await expect(appendTrackPoints(database, POINTS)).rejects.toThrow(PointLimitError);
  expect(await actions.readPoints()).toHaveLength(2);
});

test('excludes pauses from the recorded duration across a restart', async () => {
  const { device, actions, clock, services, launchDevice } = await startRecording();
  clock.advanceTime(10 * MS_PER_MINUTE);
  await actions.pauseDay();
  clock.advanceTime(MS_PER_HOUR);
  await actions.resumeDay();
  clock.advanceTime(5 * MS_PER_MINUTE);
  device.terminateApp();

  const { activeDay } = (await launchDevice({ services })).activeDayStore.getState();

  expect(activeDay && getRecordedDurationMs(activeDay, clock.getTime())).toBe(15 * MS_PER_MINUTE);
});

test('pauses an interrupted day as of its last point', async () => {
  const { device, actions, clock, database } = await startRecording();
  await appendTrackPoints(database, POINTS);
  clock.advanceTime(MS_PER_DAY);

  await actions.pauseInterruptedDay();

  expect(device.activeDayStore.getState().activeDay).toMatchObject({
    state: 'paused',
    closedDurationMs: 10 * MS_PER_MINUTE,
  });
});

test('ends a day finished the next morning at its last point', async () => {
  const { device, actions, clock, database } = await startRecording();
  await appendTrackPoints(database, POINTS);
  clock.advanceTime(MS_PER_DAY);

  const id = await actions.finishDay(NO_EXPORT);

  expect(device.daysStore.getState().days).toMatchObject([
    { id, endedAt: POINTS.at(-1)?.t, runCount: 2 },
  ]);
});

test('does not date a day by a cached fix from the day before', async () => {
  const { device, actions, database } = await startRecording();
  await appendTrackPoints(database, [...buildDayPoints(-1).slice(0, 1), ...POINTS]);

  await actions.finishDay(NO_EXPORT);

  expect(device.daysStore.getState().days).toMatchObject([{ startedAt: POINTS[0]?.t }]);
});

test('keeps every fix when the device clock is a year ahead of the receiver', async () => {
  const { device } = await startRecording();
  const points = buildDayPoints(-365);

  const dayId = await device.recordDay(points);

  expect(await device.daysStore.getState().loadPoints(dayId)).toEqual(points);
});

test('discards a day with one point', async () => {
  const { device, actions, database } = await startRecording();
  await appendTrackPoints(database, POINTS.slice(0, 1));

  expect(await actions.finishDay(NO_EXPORT)).toBeNull();
  expect(device.activeDayStore.getState().activeDay).toBeNull();
  expect(device.daysStore.getState().days).toEqual([]);
});

test('keeps the day paused with its points when storing the track fails', async () => {
  const { device, actions, database } = await startRecording();
  await appendTrackPoints(database, POINTS);
  await database.executeScript(
    "CREATE TRIGGER fail BEFORE INSERT ON day_tracks BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
  );

  await expect(actions.finishDay(NO_EXPORT)).rejects.toThrow('disk is full');

  expect(device.activeDayStore.getState().activeDay?.state).toBe('paused');
  expect(await actions.readPoints()).toEqual(POINTS);
});

test('finishes a day while the server does not reply', async () => {
  const { device, server } = await startRecording();
  void server.failures.holdNextReply(/./);
  await device.setOnline(true);

  await device.recordDay();

  expect(device.daysStore.getState().days).toMatchObject([{ backup: { state: 'pending' } }]);
});

test("does not add the next user's fixes to the day of a user who signed out", async () => {
  const { device, actions, server, services, launchDevice } = await startRecording();
  device.terminateApp();

  await (await launchDevice({ services, user: server.addUser() })).recordDay();

  expect(await actions.readPoints()).toEqual([]);
});
