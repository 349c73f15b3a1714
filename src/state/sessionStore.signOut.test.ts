import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { createTestPhone, launchSignedIn } from '@test/createTestPhone';
import { serializeStorage } from '@test/createTestServices';
import { buildDayFile } from '@test/factories/selectedFiles';
import { receiveFixes, simulateFullDisk } from '@test/fixtures/recording';
import { buildDayPoints, DAY_AREA, flushPendingWork } from '@test/fixtures/sync';

import { loadAppState } from './appState';

const POINTS = buildDayPoints();

async function launchApp(phone = createTestPhone()) {
  const { account, appState } = await launchSignedIn(phone);
  await flushPendingWork();
  return { ...phone, ...account, ...appState.sessionStore.getState(), phone };
}

async function launchAndRecord() {
  const app = await launchApp();
  await app.recordingStore.getState().startRecording();
  await receiveFixes(app.services, POINTS);
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('sign-out', () => {
  test('during a recording stores no later fix', async () => {
    const { services, signOut } = await launchAndRecord();

    await signOut();

    expect(await appendTrackPoints(services.database, buildDayPoints(1))).toBe(false);
  });

  test('during a recording keeps the points for the next sign-in', async () => {
    const { phone, signOut } = await launchAndRecord();
    await signOut();

    const { activeDayStore } = await launchApp(phone);

    expect(await activeDayStore.getState().readPoints()).toEqual(POINTS);
  });

  test('during a recording is not reported as a crash at the next sign-in', async () => {
    const { phone, signOut } = await launchAndRecord();
    await signOut();

    const { recordingStore } = await launchApp(phone);

    expect(recordingStore.getState().isInterrupted).toBe(false);
  });

  test('succeeds when a full disk prevents the pause', async () => {
    const { services, signOut } = await launchAndRecord();
    await simulateFullDisk(services, 'UPDATE ON active_days');

    await signOut();

    expect(services.tokenStore.token).toBeNull();
  });

  test('succeeds when the token is unreadable', async () => {
    const phone = createTestPhone();
    phone.services.tokenStore.isLocked = true;
    const { signOut } = await launchApp(phone);

    await signOut();

    expect(phone.services.tokenStore.token).toBeNull();
  });
});

describe('a day recorded offline before a sign-out', () => {
  async function launchAsNextUser() {
    const { phone, recordingStore, server, services, signOut } = await launchAndRecord();
    services.network.setOnline(false);
    await recordingStore.getState().stopRecording();
    await signOut();
    services.network.setOnline(true);
    const nextUser = server.addUser();
    services.authBrowser.authorizationCode = nextUser.authorizationCode;
    return { ...(await launchApp(phone)), nextUser };
  }

  test('is not listed for the next user', async () => {
    const { daysStore } = await launchAsNextUser();

    expect(daysStore.getState().days).toEqual([]);
  });

  test("is not uploaded to the next user's account", async () => {
    const { nextUser } = await launchAsNextUser();

    expect(nextUser.days.listRecords()).toEqual([]);
  });

  test('is uploaded when its user signs in again', async () => {
    const { phone, services, signOut, user } = await launchAsNextUser();
    await signOut();
    services.authBrowser.authorizationCode = user.authorizationCode;

    await launchApp(phone);

    expect(user.days.listRecords()).toMatchObject([{ hasTrack: true }]);
  });
});

describe('account deletion', () => {
  test('without a connection keeps the recording', async () => {
    const { activeDayStore, deleteAccount, services } = await launchAndRecord();
    services.network.setOnline(false);

    await expect(deleteAccount()).rejects.toThrow('unreachable');

    expect(await activeDayStore.getState().readPoints()).toEqual(POINTS);
  });

  test('during a recording stops the feed', async () => {
    const { deleteAccount, services } = await launchAndRecord();

    await deleteAccount();

    expect(services.location.feed).toBeNull();
  });

  test('during a recording leaves nothing of the user on the device', async () => {
    const { deleteAccount, services, user } = await launchAndRecord();

    await deleteAccount();
    await appendTrackPoints(services.database, buildDayPoints(1));

    expect(await serializeStorage(services)).not.toContain(user.id);
  });

  test('during an import leaves nothing of the user on the device', async () => {
    const { deleteAccount, importStore, server, services, user } = await launchApp();
    const heldReply = server.failures.holdNextReply(/^GET \/areas/);
    void importStore.getState().importFiles([buildDayFile(-1), buildDayFile()]);
    await jest.advanceTimersByTimeAsync(100);

    await deleteAccount();
    (await heldReply)();
    await jest.advanceTimersByTimeAsync(100);

    expect(await serializeStorage(services)).not.toContain(user.id);
  });

  test('during a pack download leaves nothing of the user on the device', async () => {
    const phone = createTestPhone();
    phone.billingData.grantPro(phone.user.id);
    const { deleteAccount, offlinePacksStore, server, services, user } = await launchApp(phone);
    const heldReply = server.failures.holdNextReply(/glyphs/);
    await offlinePacksStore.getState().downloadPack(phone.areaData.addArea(DAY_AREA));
    const releaseReply = await heldReply;

    await deleteAccount();
    releaseReply();
    await flushPendingWork();

    expect(await serializeStorage(services)).not.toContain(user.id);
  });

  test('is completed by the next launch after a storage error', async () => {
    const { deleteAccount, services, user } = await launchAndRecord();
    const endFailure = await simulateFullDisk(services, 'DELETE ON active_day_points');
    await deleteAccount();
    await endFailure();

    await loadAppState(services);

    expect(await serializeStorage(services)).not.toContain(user.id);
  });

  test('completed by a later launch keeps the next user signed in', async () => {
    const { deleteAccount, server, services, signIn } = await launchAndRecord();
    const endFailure = await simulateFullDisk(services, 'DELETE ON active_day_points');
    await deleteAccount();
    await endFailure();
    const nextUser = server.addUser();
    services.authBrowser.authorizationCode = nextUser.authorizationCode;
    await signIn();

    const { sessionStore } = await loadAppState(services);

    expect(sessionStore.getState().account?.userId).toBe(nextUser.id);
  });
});
