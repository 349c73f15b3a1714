import { NO_EDITS } from '@core/track/edits';
import { simulateFullDisk } from '@test/fixtures/recording';
import {
  buildDayPoints,
  createSyncFixture,
  FIRST_RUN_EDITS,
  flushPendingWork,
} from '@test/fixtures/sync';

const POINTS = buildDayPoints();
const FILE_DAY = { points: POINTS, name: null, utcOffsetMin: 60, edits: null };

describe('logbook', () => {
  test('lists days newest first', async () => {
    const device = await createSyncFixture().launchDevice();
    const newerId = await device.recordDay(buildDayPoints(1));
    const olderId = await device.recordDay(buildDayPoints(0));

    expect(device.daysStore.getState().days.map((day) => day.id)).toEqual([newerId, olderId]);
  });

  test('refuses a title above the length limit', async () => {
    const device = await createSyncFixture().launchDevice();
    const dayId = await device.recordDay();

    await expect(device.daysStore.getState().renameDay(dayId, 'a'.repeat(101))).rejects.toThrow(
      'MAX_TITLE_LENGTH=100',
    );
  });

  test('downloads a track once and then opens it offline', async () => {
    const { launchDevice } = createSyncFixture();
    const dayId = await (await launchDevice()).recordDay();
    const second = await launchDevice();
    await second.daysStore.getState().loadPoints(dayId);
    second.terminateApp();

    const relaunched = await launchDevice({ services: second.services, isOnline: false });

    expect(await relaunched.daysStore.getState().loadPoints(dayId)).toEqual(POINTS);
  });

  test('opens a downloaded track that a full disk cannot store', async () => {
    const { launchDevice } = createSyncFixture();
    const dayId = await (await launchDevice()).recordDay();
    const second = await launchDevice();
    await simulateFullDisk(second.services, 'INSERT ON day_tracks');

    expect(await second.daysStore.getState().loadPoints(dayId)).toEqual(POINTS);
  });

  test('restores the analysis when edits are removed', async () => {
    const device = await createSyncFixture().launchDevice({ isOnline: false });
    const dayId = await device.recordDay();
    const { applyEdits, readDay } = device.daysStore.getState();
    const expectedAnalysis = (await readDay(dayId))?.analysis;
    await applyEdits(dayId, FIRST_RUN_EDITS);

    await applyEdits(dayId, NO_EDITS);

    expect((await readDay(dayId))?.analysis).toEqual(expectedAnalysis);
  });

  test('deletes a day and its track on every device', async () => {
    const { launchDevice } = createSyncFixture();
    const [first, second] = [await launchDevice(), await launchDevice()];
    const dayId = await first.recordDay();

    await second.daysStore.getState().deleteDay(dayId);
    await flushPendingWork();

    expect(first.daysStore.getState().days).toEqual([]);
    expect(await first.services.database.queryRows('SELECT 1 FROM day_tracks')).toEqual([]);
  });
});

describe('import', () => {
  test('skips a file whose time overlaps a day', async () => {
    const device = await createSyncFixture().launchDevice();
    const dayId = await device.recordDay();

    const result = await device.daysStore
      .getState()
      .importDay({ ...FILE_DAY, points: POINTS.slice(50) });

    expect(result).toEqual({ outcome: 'duplicate', dayId });
  });

  test('skips a day of the account while a new device is downloading it', async () => {
    const { launchDevice, server } = createSyncFixture();
    await (await launchDevice()).recordDay();
    const heldReply = server.failures.holdNextReply(/^GET \/days$/);
    const second = await launchDevice();

    const pendingResult = second.daysStore.getState().importDay(FILE_DAY);
    await flushPendingWork();
    (await heldReply)();

    expect(await pendingResult).toMatchObject({ outcome: 'duplicate' });
  });

  test('adds a second day on the same date', async () => {
    const device = await createSyncFixture().launchDevice();
    await device.recordDay();

    await device.daysStore.getState().importDay({ ...FILE_DAY, points: buildDayPoints(0.125) });

    expect(device.daysStore.getState().days).toHaveLength(2);
  });

  test('adds one day for concurrent imports of one file', async () => {
    const { daysStore } = await createSyncFixture().launchDevice();

    await Promise.all([FILE_DAY, FILE_DAY].map(daysStore.getState().importDay));

    expect(daysStore.getState().days).toHaveLength(1);
  });

  test('truncates a long name', async () => {
    const { daysStore } = await createSyncFixture().launchDevice();

    await daysStore.getState().importDay({ ...FILE_DAY, name: 'a'.repeat(150) });

    expect(daysStore.getState().days).toMatchObject([{ title: 'a'.repeat(100) }]);
  });
});

describe('health export', () => {
  test('is pending only on the recording device', async () => {
    const { launchDevice } = createSyncFixture();
    const [first, second] = [await launchDevice(), await launchDevice()];

    const dayId = await first.recordDay(POINTS, { shouldExportHealth: true });

    expect(await first.daysStore.getState().listDayIdsAwaitingHealthExport()).toEqual([dayId]);
    expect(await second.daysStore.getState().listDayIdsAwaitingHealthExport()).toEqual([]);
  });

  test('completion clears the mark and syncs healthSaved', async () => {
    const { launchDevice, user } = createSyncFixture();
    const device = await launchDevice();
    const dayId = await device.recordDay(POINTS, { shouldExportHealth: true });

    await device.daysStore.getState().completeHealthExport(dayId, { isSaved: true });
    await flushPendingWork();

    expect(await device.daysStore.getState().listDayIdsAwaitingHealthExport()).toEqual([]);
    expect(user.days.findRecord(dayId)?.healthSaved).toBe(true);
  });
});
