import { strToU8, zipSync } from 'fflate';

import { MAX_ARCHIVE_BYTES, MAX_TRACK_FILE_BYTES } from '@core/trackFile/limits';
import type { SelectedFile } from '@services/filePicker';
import { createTestPhone, launchSignedIn } from '@test/createTestPhone';
import { buildDayFile, buildSelectedFile } from '@test/factories/selectedFiles';
import { buildGpxFile, buildSlopesFile } from '@test/factories/trackFiles';
import { buildDayPoints, DAY_AREA } from '@test/fixtures/sync';

const ARCHIVE = zipSync({
  'first.gpx': buildGpxFile(buildDayPoints(-2)),
  'truncated.gpx': buildGpxFile(buildDayPoints(-1)).subarray(0, 500),
  'last.gpx': buildGpxFile(buildDayPoints()),
});

async function setUpImport() {
  jest.useFakeTimers();
  const phone = createTestPhone();
  const { account, appState } = await launchSignedIn(phone);
  const { importStore } = account;

  async function runImport(...files: SelectedFile[]) {
    await Promise.all([
      importStore.getState().importFiles(files),
      jest.advanceTimersByTimeAsync(100),
    ]);
    return importStore.getState().results;
  }

  return { ...phone, ...account, appState, runImport };
}

test('an imported day gets its area and is backed up', async () => {
  const { runImport, areaData, daysStore } = await setUpImport();
  areaData.addArea(DAY_AREA);

  await runImport(buildDayFile());

  expect(daysStore.getState().days).toMatchObject([
    { runCount: 2, areaId: DAY_AREA.id, backup: { state: 'synced' } },
  ]);
});

test('the same day in another format is a duplicate', async () => {
  const { runImport } = await setUpImport();
  const slopesFile = buildSelectedFile('day.slopes', buildSlopesFile(buildDayPoints()));

  const results = await runImport(buildDayFile(), slopesFile);

  expect(results).toMatchObject([{ outcome: 'imported' }, { outcome: 'duplicate' }]);
});

test('a refused file does not stop the next', async () => {
  const { runImport } = await setUpImport();

  const results = await runImport(buildSelectedFile('notes.txt', strToU8('Hello')), buildDayFile());

  expect(results).toMatchObject([{ code: 'unsupported_format' }, { outcome: 'imported' }]);
});

test('each file of a ZIP has its own result', async () => {
  const { runImport } = await setUpImport();

  expect(await runImport(buildSelectedFile('days.zip', ARCHIVE))).toMatchObject([
    { fileName: 'first.gpx', outcome: 'imported' },
    { fileName: 'truncated.gpx', code: 'damaged' },
    { fileName: 'last.gpx', outcome: 'imported' },
  ]);
});

test('a track of one point is refused', async () => {
  const { runImport } = await setUpImport();
  const file = buildSelectedFile('point.gpx', buildGpxFile(buildDayPoints().slice(0, 1)));

  expect(await runImport(file)).toMatchObject([{ code: 'no_points' }]);
});

test.each([
  ['day.gpx', MAX_TRACK_FILE_BYTES + 1],
  ['days.zip', MAX_ARCHIVE_BYTES + 1],
])('%s of %d bytes is refused before it is read', async (name, sizeBytes) => {
  const { runImport } = await setUpImport();
  const file = { ...buildDayFile(), name, getSizeBytes: () => sizeBytes, readContent: jest.fn() };

  expect(await runImport(file)).toMatchObject([{ code: 'too_large' }]);
  expect(file.readContent).not.toHaveBeenCalled();
});

test('a ZIP may exceed the limit of one track', async () => {
  const { runImport, daysStore } = await setUpImport();
  const file = buildSelectedFile('firnline-days.ZIP', ARCHIVE);

  await runImport({ ...file, getSizeBytes: () => MAX_TRACK_FILE_BYTES + 1 });

  expect(daysStore.getState().days).toHaveLength(2);
});

test.each([
  ['Permission denied', { outcome: 'refused', code: 'unreadable' }],
  ['No space left on device', { outcome: 'failed', cause: 'storageFull' }],
])('the read error "%s" gives %j', async (message, expected) => {
  const { runImport } = await setUpImport();
  const file = { ...buildDayFile(), readContent: () => Promise.reject(new Error(message)) };

  expect(await runImport(file)).toMatchObject([expected]);
});

test('the copy of a refused file is deleted', async () => {
  const { runImport } = await setUpImport();
  const deleteCopy = jest.fn(async () => {});

  await runImport({ ...buildSelectedFile('empty.gpx', new Uint8Array()), deleteCopy });

  expect(deleteCopy).toHaveBeenCalledTimes(1);
});

test('a file is read only after the previous one is stored', async () => {
  const { runImport, daysStore } = await setUpImport();
  const dayCountsAtRead: number[] = [];
  const files = [buildDayFile(-1), buildDayFile()].map((file) => ({
    ...file,
    readContent() {
      dayCountsAtRead.push(daysStore.getState().days.length);
      return file.readContent();
    },
  }));

  await runImport(...files);

  expect(dayCountsAtRead).toEqual([0, 1]);
});

test('files that arrive during an import extend it', async () => {
  const { runImport, importStore } = await setUpImport();
  void importStore.getState().importFiles([buildDayFile(-1)]);

  await runImport(buildDayFile());

  expect(importStore.getState()).toMatchObject({
    progress: null,
    results: [{ outcome: 'imported' }, { outcome: 'imported' }],
  });
});

test('canceling keeps the imported days and lists the unfinished files', async () => {
  const { runImport, importStore, daysStore } = await setUpImport();
  daysStore.subscribe(({ days }) => days.length > 0 && importStore.getState().cancelImport());

  const results = await runImport(buildSelectedFile('days.zip', ARCHIVE), buildDayFile(-5));

  expect(results).toMatchObject([
    { fileName: 'first.gpx', outcome: 'imported' },
    { fileName: 'days.zip', outcome: 'canceled' },
    { fileName: 'day.gpx', outcome: 'canceled' },
  ]);
});

test('an import after a canceled one runs', async () => {
  const { runImport, importStore } = await setUpImport();
  const canceledImport = runImport(buildDayFile());
  importStore.getState().cancelImport();
  await canceledImport;

  expect(await runImport(buildDayFile())).toMatchObject([{ outcome: 'imported' }]);
});

test('signing out cancels the import', async () => {
  const { importStore, appState } = await setUpImport();
  void importStore.getState().importFiles([buildDayFile()]);

  await appState.sessionStore.getState().signOut();
  await jest.advanceTimersByTimeAsync(100);

  expect(importStore.getState().results).toMatchObject([{ outcome: 'canceled' }]);
});
