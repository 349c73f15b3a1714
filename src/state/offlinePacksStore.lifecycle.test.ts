import { MS_PER_DAY } from '@core/time/constants';
import { deleteLocalUserData } from '@data/sync/deleteLocalUserData';
import { buildPiste } from '@test/factories/mapFeatures';
import { PACK_AREA, PACK_FEATURES, setUpOfflinePacks } from '@test/fixtures/offlinePacks';

const UPDATED_FEATURES = [buildPiste({ id: 'piste-2' })];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setUpInstalledPack() {
  const phone = await setUpOfflinePacks();
  await phone.completeDownload();
  return phone;
}

async function setUpStalePack() {
  const phone = await setUpInstalledPack();
  phone.publishArea({ ...PACK_AREA, dataVersion: 2 }, UPDATED_FEATURES);
  await phone.getState().refreshPacks();
  return phone;
}

test('a new dataVersion marks the pack as stale', async () => {
  const phone = await setUpStalePack();

  expect(phone.getPack()).toMatchObject({ state: 'ready', installed: { isStale: true } });
});

test('a completed update replaces the pack and its files', async () => {
  const phone = await setUpStalePack();

  await phone.completeDownload();

  expect(await phone.getState().readFeatures(PACK_AREA.id)).toEqual(UPDATED_FEATURES);
  expect(phone.getPack()?.installed).toMatchObject({
    isStale: false,
    sizeBytes: phone.getStoredBytes(),
  });
});

test('the old pack still works after an update fails halfway', async () => {
  const phone = await setUpStalePack();
  const installed = phone.getPack()?.installed;
  const installedPaths = [...phone.fileStore.files.keys()];
  phone.tileHost.failRequests(/tiles\/14\//);

  await phone.completeDownload();

  expect(phone.getPack()).toMatchObject({ state: 'failed', failure: 'server', installed });
  expect([...phone.fileStore.files.keys()]).toEqual(expect.arrayContaining(installedPaths));
  expect(await phone.getState().readFeatures(PACK_AREA.id)).toEqual(PACK_FEATURES);
});

test('a failed update can be retried', async () => {
  const phone = await setUpStalePack();
  phone.tileHost.failRequests(/png/);
  await phone.completeDownload();
  phone.tileHost.clearFailures();

  await phone.completeDownload();

  expect(phone.getPack()).toMatchObject({ state: 'ready', installed: { dataVersion: 2 } });
});

test('canceling an update keeps only the installed pack', async () => {
  const phone = await setUpStalePack();
  await phone.startDownload();

  await phone.getState().cancelDownload(PACK_AREA.id);
  await jest.runAllTimersAsync();

  expect(phone.getPack()).toMatchObject({
    state: 'ready',
    installed: { dataVersion: 1, sizeBytes: phone.getStoredBytes() },
  });
});

test('keeps tiles below the age limit', async () => {
  const phone = await setUpInstalledPack();
  phone.services.network.setOnline(false);
  phone.advanceTime(29 * MS_PER_DAY);

  await phone.restartApp();

  expect(phone.getPack()?.installed?.baseMapStatus).toBe('available');
});

test('deletes tiles at the age limit and keeps the overlays', async () => {
  const phone = await setUpInstalledPack();
  phone.services.network.setOnline(false);
  phone.advanceTime(30 * MS_PER_DAY);

  await phone.restartApp();

  expect(phone.countStoredTiles()).toBe(0);
  expect(phone.getPack()?.installed).toMatchObject({
    baseMapStatus: 'expired',
    sizeBytes: phone.getStoredBytes(),
  });
  expect(await phone.getState().readFeatures(PACK_AREA.id)).toEqual(PACK_FEATURES);
});

test('the age limit also applies to the tiles of an interrupted download', async () => {
  const phone = await setUpOfflinePacks();
  await phone.startDownload();
  phone.services.network.setOnline(false);
  phone.advanceTime(30 * MS_PER_DAY);

  await phone.restartApp();

  expect(phone.countStoredTiles()).toBe(0);
  expect(phone.getPack()?.state).toBe('queued');
});

test('a pack keeps its map when pro lapses', async () => {
  const phone = await setUpInstalledPack();
  const expectedPack = phone.getPack();
  phone.entitlement.isPro = false;

  await phone.restartApp();

  expect(phone.getState().packs).toEqual([expectedPack]);
  expect(phone.getStoredBytes()).toBe(expectedPack?.installed?.sizeBytes);
});

test('a pack can be deleted without pro', async () => {
  const phone = await setUpInstalledPack();
  phone.entitlement.isPro = false;

  await phone.getState().deletePack(PACK_AREA.id);

  expect(phone.getState().packs).toEqual([]);
  expect(phone.fileStore.files.size).toBe(0);
});

test('another user neither sees nor deletes the pack', async () => {
  const phone = await setUpInstalledPack();
  const expectedBytes = phone.getStoredBytes();

  await phone.restartApp(phone.server.addUser());

  expect(phone.getState().packs).toEqual([]);
  expect(phone.getStoredBytes()).toBe(expectedBytes);
});

test('account deletion during an update leaves no pack and no files', async () => {
  const phone = await setUpStalePack();
  await phone.startDownload();

  phone.signOut();
  await deleteLocalUserData(phone.services, phone.user.id);
  await jest.runAllTimersAsync();
  expect(phone.fileStore.files.size).toBe(0);

  await phone.restartApp();
  expect(phone.getState().packs).toEqual([]);
});
