import { MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';
import { buildDay } from '@test/factories/days';
import type { Failure } from '@test/server/failures';
import { buildDayPoints, createSyncFixture, flushPendingWork } from '@test/fixtures/sync';

async function recordOfflineDay() {
  const fixture = createSyncFixture();
  const device = await fixture.launchDevice({ isOnline: false });
  return { ...fixture, device, dayId: await device.recordDay() };
}

async function recordRefusedDay() {
  const fixture = await recordOfflineDay();
  const pattern = new RegExp(`PUT /days/${fixture.dayId}/track`);
  fixture.server.failures.add({ status: 413, code: 'track_too_large' }, { pattern });
  await fixture.device.setOnline(true);
  return fixture;
}

test('counts unsynced records until the connection returns', async () => {
  const { device } = await recordOfflineDay();
  expect(device.syncStore.getState()).toMatchObject({ phase: 'failed', unsyncedCount: 1 });

  await device.setOnline(true);

  expect(device.syncStore.getState()).toMatchObject({ phase: 'idle', unsyncedCount: 0 });
});

test.each<Failure>([
  'unreachable',
  'lostReply',
  'captivePortal',
  { status: 429, code: 'too_many_requests' },
  { status: 503, code: 'service_unavailable' },
])('retries by itself after the failure %j', async (failure) => {
  const { device, server } = await recordOfflineDay();
  server.failures.add(failure);
  await device.setOnline(true);
  server.failures.clear();

  await jest.advanceTimersByTimeAsync(5 * MS_PER_MINUTE);

  expect(device.daysStore.getState().days).toMatchObject([{ backup: { state: 'synced' } }]);
});

test('backs off during a long outage', async () => {
  const { device, server } = await recordOfflineDay();
  server.failures.add('unreachable');
  await device.setOnline(true);

  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

  expect(server.requestLines.filter((line) => line.startsWith('PUT')).length).toBeLessThan(30);
});

test('shows a day as pending on every device until its track is stored', async () => {
  const { device, server, launchDevice } = await recordOfflineDay();
  server.failures.add('unreachable', { pattern: /track$/ });
  await device.setOnline(true);

  const second = await launchDevice();

  expect(device.daysStore.getState().days).toMatchObject([{ backup: { state: 'pending' } }]);
  expect(second.daysStore.getState().days).toMatchObject([{ backup: { state: 'pending' } }]);
});

test('uploads other days while one always times out', async () => {
  const { device, server, dayId, user } = await recordOfflineDay();
  const otherDayId = await device.recordDay(buildDayPoints(1));
  server.failures.add('unreachable', { pattern: new RegExp(dayId) });

  await device.setOnline(true);

  expect([...user.tracks.keys()]).toEqual([otherDayId]);
});

test('shows the reason of a refusal and continues with the queue', async () => {
  const { device } = await recordRefusedDay();

  await device.recordDay(buildDayPoints(1));

  expect(device.daysStore.getState().days.map((day) => day.backup)).toEqual([
    { state: 'synced' },
    { state: 'refused', code: 'track_too_large' },
  ]);
});

test('keeps the reason of a refusal across an offline launch', async () => {
  const { device, launchDevice } = await recordRefusedDay();
  device.terminateApp();

  const relaunched = await launchDevice({ services: device.services, isOnline: false });

  expect(relaunched.daysStore.getState().days).toMatchObject([{ backup: { state: 'refused' } }]);
});

test('retries a refused record on request and not on a timer', async () => {
  const { device, server, user } = await recordRefusedDay();
  server.failures.clear();
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);
  expect(user.tracks.size).toBe(0);

  await device.syncStore.getState().syncNow();

  expect(user.tracks.size).toBe(1);
});

test('rebuilds a lost queue from SQLite at launch', async () => {
  const { device, user, dayId, launchDevice } = await recordOfflineDay();
  device.terminateApp();
  device.services.keyValueStore.items.clear();

  await launchDevice({ services: device.services });

  expect([...user.tracks.keys()]).toEqual([dayId]);
});

test('downloads changes on entering the foreground', async () => {
  const { user, launchDevice } = createSyncFixture();
  const { services, daysStore } = await launchDevice();
  services.device.setInForeground(false);
  user.days.saveRecord({ ...buildDay(), hasTrack: true });

  services.device.setInForeground(true);
  await flushPendingWork();

  expect(daysStore.getState().days).toHaveLength(1);
});

test("keeps a signed-out user's day from the next user, and uploads it on their return", async () => {
  const { device, server, user, dayId, launchDevice } = await recordOfflineDay();
  const { services } = device;
  const otherUser = server.addUser();
  device.terminateApp();

  const otherSession = await launchDevice({ services, user: otherUser });
  otherSession.terminateApp();
  await launchDevice({ services });

  expect(otherSession.daysStore.getState().days).toEqual([]);
  expect(otherUser.days.listRecords()).toEqual([]);
  expect([...user.tracks.keys()]).toEqual([dayId]);
});

test('leaves no timer or socket after sign-out', async () => {
  const { device, server } = await recordOfflineDay();
  server.failures.add('unreachable');
  await device.setOnline(true);

  device.terminateApp();
  await flushPendingWork();

  expect(jest.getTimerCount()).toBe(0);
  expect(server.events.openCount).toBe(0);
});
