import { serializeStorage } from '@test/createTestServices';
import { buildPlannedRoute } from '@test/factories/plannedRoutes';
import { createSyncFixture, flushPendingWork } from '@test/fixtures/sync';

import { deleteLocalUserData } from './deleteLocalUserData';

test('leaves nothing of the user on the device', async () => {
  const { launchDevice, user } = createSyncFixture();
  const { services, ...device } = await launchDevice();
  await device.recordDay();
  await device.plannedRoutesStore.getState().saveRoute(buildPlannedRoute());
  await device.activeDayStore.getState().startDay();
  device.terminateApp();

  await deleteLocalUserData(services, user.id);

  expect(await serializeStorage(services)).not.toContain(user.id);
});

test("keeps another user's unsynced day", async () => {
  const { launchDevice, server } = createSyncFixture();
  const device = await launchDevice({ isOnline: false });
  const dayId = await device.recordDay();

  await deleteLocalUserData(device.services, server.addUser().id);

  expect(await device.daysStore.getState().readDay(dayId)).not.toBeNull();
});

test('a reply that arrives after the deletion recreates nothing', async () => {
  const { launchDevice, server, user } = createSyncFixture();
  const heldReply = server.failures.holdNextReply(/^GET \/me/);
  const { services, terminateApp } = await launchDevice();
  terminateApp();
  await deleteLocalUserData(services, user.id);

  (await heldReply)();
  await flushPendingWork();

  expect(await services.database.queryRows('SELECT * FROM profiles')).toEqual([]);
});
