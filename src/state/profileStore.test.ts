import { createAreaCatalog } from '@data/areas/areaCatalog';
import { loadSyncEngine } from '@data/sync/syncEngine';
import { createTestAccountContext } from '@test/createTestAccountContext';
import { createTestServices } from '@test/createTestServices';
import { createSyncFixture, flushPendingWork } from '@test/fixtures/sync';

import { loadProfileStore } from './profileStore';

test('has the profile of the sign-in reply before any sync', async () => {
  const { server, user } = createSyncFixture();
  const context = await createTestAccountContext(createTestServices(server));
  const engine = await loadSyncEngine(context, createAreaCatalog(context));

  const store = await loadProfileStore(context, engine, user.profile);

  expect(store.getState().profile).toEqual(user.profile);
});

test('shows the cached profile with unsynced changes after an offline launch', async () => {
  const { launchDevice, user } = createSyncFixture();
  const device = await launchDevice();
  await device.setOnline(false);
  await device.profileStore.getState().updateProfile({ weightKg: 72.5 });
  device.terminateApp();

  const relaunched = await launchDevice({ services: device.services, isOnline: false });

  expect(relaunched.profileStore.getState().profile).toEqual({ ...user.profile, weightKg: 72.5 });
});

test('keeps a name edited on one device and a weight edited on another', async () => {
  const { launchDevice } = createSyncFixture();
  const [first, second] = [await launchDevice(), await launchDevice()];
  await second.setOnline(false);
  await first.profileStore.getState().updateProfile({ weightKg: 72 });

  await second.profileStore.getState().updateProfile({ displayName: 'Renamed', weightKg: null });
  await second.setOnline(true);

  expect(first.profileStore.getState().profile).toMatchObject({
    displayName: 'Renamed',
    weightKg: 72,
  });
});

test('uploads a weight that is cleared during the upload of its value', async () => {
  const { launchDevice, server, user } = createSyncFixture();
  const { updateProfile } = (await launchDevice()).profileStore.getState();
  const heldReply = server.failures.holdNextReply(/^PUT \/me/);
  await updateProfile({ weightKg: 72 });
  const releaseReply = await heldReply;

  await updateProfile({ weightKg: null });
  releaseReply();
  await flushPendingWork();

  expect(user.profile.weightKg).toBeNull();
});
