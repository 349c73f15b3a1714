import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '@core/time/constants';
import { MAX_POINT_COUNT } from '@core/track/types';
import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { createTestPhone, launchSignedIn, type TestPhone } from '@test/createTestPhone';
import {
  advanceTime,
  receiveFixes,
  returnFromBackground,
  simulateFullDisk,
} from '@test/fixtures/recording';
import { buildDayPoints, DAY_AREA, flushPendingWork } from '@test/fixtures/sync';

const POINTS = buildDayPoints();
const INACCURATE_FIXES = POINTS.map((point) => ({ ...point, accuracyM: 65 }));

async function launchApp(phone: TestPhone = createTestPhone()) {
  const { account, appState } = await launchSignedIn(phone);
  await flushPendingWork();
  return {
    ...phone,
    ...account,
    ...account.recordingStore.getState(),
    phone,
    appState,
    getDayState: () => account.activeDayStore.getState().activeDay?.state,
    readPoints: account.activeDayStore.getState().readPoints,
  };
}

async function launchAndRecord(phone?: TestPhone) {
  const app = await launchApp(phone);
  await app.startRecording();
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('starting and stopping', () => {
  test('starts a background feed with a notification in the language of the user', async () => {
    const { services } = await launchAndRecord(createTestPhone({ locale: 'hr' }));

    expect(services.location.feed).toMatchObject({
      mode: 'background',
      notification: { title: 'Snimanje skijaškog dana' },
    });
  });

  test('creates no day when the feed fails to start', async () => {
    const app = await launchApp();
    app.services.location.startError = new Error('start rejected');

    await expect(app.startRecording()).rejects.toThrow('start rejected');

    expect(app.getDayState()).toBeUndefined();
  });

  test('keeps the day paused when the feed fails to resume', async () => {
    const app = await launchAndRecord();
    await app.pauseRecording();
    app.services.location.startError = new Error('start rejected');

    await expect(app.startRecording()).rejects.toThrow('start rejected');

    expect(app.getDayState()).toBe('paused');
  });

  test('stops the feed when the day cannot be created', async () => {
    const app = await launchApp();
    await simulateFullDisk(app.services, 'INSERT ON active_days');

    await expect(app.startRecording()).rejects.toThrow('disk is full');

    expect(app.services.location.feed).toBeNull();
  });

  test.each(['pauseRecording', 'stopRecording'] as const)('%s stops the feed', async (action) => {
    const app = await launchAndRecord();

    await app[action]();

    expect(app.services.location.feed).toBeNull();
  });

  test('sign-out stops the feed', async () => {
    const app = await launchAndRecord();

    await app.appState.sessionStore.getState().signOut();
    await flushPendingWork();

    expect(app.services.location.feed).toBeNull();
  });

  test("the next user's sign-in pauses the day of a user who signed out", async () => {
    const { phone, appState, services, server } = await launchAndRecord();
    await appState.sessionStore.getState().signOut();
    services.authBrowser.authorizationCode = server.addUser().authorizationCode;

    await launchApp(phone);

    expect(await appendTrackPoints(services.database, POINTS)).toBe(false);
  });

  test('discards a day that received only inaccurate fixes', async () => {
    const app = await launchAndRecord();
    await receiveFixes(app.services, INACCURATE_FIXES);

    expect(await app.stopRecording()).toBeNull();
  });

  test('starts a new segment when the background permission changes the feed', async () => {
    const app = await launchApp();
    const { location } = app.services;
    location.access.background = 'denied';
    await app.startRecording();
    await receiveFixes(app.services, POINTS.slice(0, 1));

    location.access.background = 'granted';
    await returnFromBackground(app.services);
    await receiveFixes(app.services, POINTS.slice(1, 2));

    expect(location.feed?.mode).toBe('background');
    expect(await app.readPoints()).toMatchObject([{ segmentIndex: 0 }, { segmentIndex: 1 }]);
  });
});

describe('launching with a day in the recording state', () => {
  test('pauses the day, keeps its points and stops the restored feed', async () => {
    const { phone, services } = await launchAndRecord();
    await receiveFixes(services, POINTS);
    services.location.simulateProcessDeath();

    const app = await launchApp(phone);

    expect(app.getDayState()).toBe('paused');
    expect(await app.readPoints()).toEqual(POINTS);
    expect(services.location.feed).toBeNull();
  });

  test('continues with a restarted feed if this process is receiving fixes', async () => {
    const { phone, services } = await launchAndRecord();
    services.location.simulateProcessDeath();
    await receiveFixes(services, POINTS);

    const app = await launchApp(phone);

    expect(app.getDayState()).toBe('recording');
    expect(services.location.startCount).toBe(2);
  });

  test('pauses the day if this process received its last fix a day ago', async () => {
    const { phone, services } = await launchAndRecord();
    await receiveFixes(services, POINTS);
    services.clock.advanceTime(MS_PER_DAY);

    expect((await launchApp(phone)).getDayState()).toBe('paused');
  });

  test('keeps recording if a full disk prevents the pause', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { phone, services } = await launchAndRecord();
    await simulateFullDisk(services, 'UPDATE ON active_days');

    await launchApp(phone);

    expect(services.location.feed).not.toBeNull();
  });
});

describe('monitoring the feed', () => {
  test('reports no problem within 60 s', async () => {
    const { services, feedStatusStore } = await launchAndRecord();

    await advanceTime(services, 59 * MS_PER_SECOND);

    expect(feedStatusStore.getState().signalProblem).toBeNull();
  });

  test('reports a weak signal after 60 s of inaccurate fixes', async () => {
    const { services, feedStatusStore } = await launchAndRecord();

    await receiveFixes(services, INACCURATE_FIXES);

    expect(feedStatusStore.getState().signalProblem).toBe('weakSignal');
  });

  test('restarts the feed once for each minute without a fix', async () => {
    const { services } = await launchAndRecord();

    await advanceTime(services, MS_PER_MINUTE);
    await advanceTime(services, MS_PER_MINUTE);

    expect(services.location.startCount).toBe(3);
  });

  test('does not restart the feed in the background', async () => {
    const { services } = await launchAndRecord();
    services.device.setInForeground(false);

    await advanceTime(services, MS_PER_MINUTE);

    expect(services.location.startCount).toBe(1);
  });

  test('clears the signal problem at the next usable fix', async () => {
    const { services, feedStatusStore } = await launchAndRecord();
    await advanceTime(services, MS_PER_MINUTE);

    await receiveFixes(services, POINTS);

    expect(feedStatusStore.getState().signalProblem).toBeNull();
  });

  test('keeps the stored points and continues after the disk was full', async () => {
    const { services, readPoints } = await launchAndRecord();
    await receiveFixes(services, POINTS.slice(0, 1));
    const freeDisk = await simulateFullDisk(services);
    await receiveFixes(services, POINTS.slice(1, 2));

    await freeDisk();
    await receiveFixes(services, POINTS.slice(2, 3));

    expect(await readPoints()).toEqual([POINTS[0], POINTS[2]]);
  });

  test('reports the point limit', async () => {
    const { services, feedStatusStore } = await launchAndRecord();
    await services.database.execute('UPDATE active_days SET point_count = ?', [MAX_POINT_COUNT]);

    await receiveFixes(services, POINTS);

    expect(feedStatusStore.getState().storageProblem).toBe('pointLimit');
  });
});

describe('the live track', () => {
  test('adds no distance across a pause', async () => {
    const app = await launchAndRecord();
    app.liveTrackStore.getState().observeTrack();
    await receiveFixes(app.services, POINTS.slice(0, 1));

    await app.pauseRecording();
    await app.startRecording();
    await receiveFixes(app.services, POINTS.slice(10, 11));

    expect(app.liveTrackStore.getState().snapshot?.totals.distanceM).toBe(0);
  });

  test('starts from zero on the next day', async () => {
    const app = await launchAndRecord();
    app.liveTrackStore.getState().observeTrack();
    await receiveFixes(app.services, POINTS);
    await app.stopRecording();

    await app.startRecording();
    await receiveFixes(app.services, buildDayPoints(1).slice(0, 1));

    expect(app.liveTrackStore.getState().snapshot?.totals.runCount).toBe(0);
  });

  test('loads the area at the position without counting points twice', async () => {
    const app = await launchAndRecord();
    app.areaData.addArea(DAY_AREA);
    app.liveTrackStore.getState().observeTrack();

    await receiveFixes(app.services, POINTS);

    expect(app.liveTrackStore.getState()).toMatchObject({
      areaMap: { area: DAY_AREA },
      snapshot: { totals: { runCount: 2 } },
    });
  });

  test('has its figures while the server does not reply', async () => {
    const app = await launchAndRecord();
    void app.server.failures.holdNextReply(/areas/);
    app.liveTrackStore.getState().observeTrack();

    await receiveFixes(app.services, POINTS.slice(0, 1));
    await receiveFixes(app.services, POINTS.slice(1));

    expect(app.liveTrackStore.getState().snapshot?.totals.runCount).toBe(2);
  });
});
