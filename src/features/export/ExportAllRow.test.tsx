import { act, screen, userEvent } from '@testing-library/react-native';

import { readTrackFile } from '@core/trackFile/readTrackFile';
import type { TestServices } from '@test/createTestServices';
import { buildTrackFileDay } from '@test/factories/trackFiles';
import { renderApp } from '@test/renderApp';
import { buildDayPoints, FIRST_RUN_EDITS } from '@test/fixtures/sync';

const LOCAL_DAY = buildTrackFileDay({
  name: 'Local',
  points: buildDayPoints(),
  edits: FIRST_RUN_EDITS,
});
const REMOTE_DAY = buildTrackFileDay({ name: 'Remote', points: buildDayPoints(-1) });
const TRACK_DOWNLOAD = { pattern: /^GET .*track$/ };

/** Only the server has the track of `REMOTE_DAY`, as if another device had recorded it. */
async function renderProfileWithDays() {
  const app = await renderApp('/profile');
  const { daysStore, syncStore } = app.account;
  await act(async () => {
    await daysStore.getState().importDay(REMOTE_DAY);
    await syncStore.getState().syncNow();
    await app.services.database.execute('DELETE FROM day_tracks');
    await daysStore.getState().importDay(LOCAL_DAY);
  });
  return app;
}

async function pressAndAdvanceTimers(name: string | RegExp) {
  await userEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function readSharedDays({ share }: TestServices) {
  return share.sharedFiles.flatMap((file) => readTrackFile(file.content));
}

test('the archive includes a day whose track must be downloaded', async () => {
  const { services } = await renderProfileWithDays();

  await pressAndAdvanceTimers(/Export all days/);

  expect(readSharedDays(services).map((day) => day.name)).toEqual(['Local', 'Remote']);
});

test("the archive keeps a day's points and edits", async () => {
  const { services } = await renderProfileWithDays();

  await pressAndAdvanceTimers(/Export all days/);

  expect(readSharedDays(services)[0]).toEqual(LOCAL_DAY);
});

test('a failed download is reported before anything is shared', async () => {
  const { server, services } = await renderProfileWithDays();
  server.failures.add('unreachable', TRACK_DOWNLOAD);

  await pressAndAdvanceTimers(/Export all days/);

  expect(screen.getByText('1 day is missing')).toBeOnTheScreen();
  expect(services.share.sharedFiles).toEqual([]);
});

test('"Export the rest" shares the available days', async () => {
  const { server, services } = await renderProfileWithDays();
  server.failures.add('unreachable', TRACK_DOWNLOAD);
  await pressAndAdvanceTimers(/Export all days/);

  await pressAndAdvanceTimers('Export the rest');

  expect(readSharedDays(services).map((day) => day.name)).toEqual(['Local']);
});

test('Retry completes the archive', async () => {
  const { server, services } = await renderProfileWithDays();
  server.failures.add('unreachable', { ...TRACK_DOWNLOAD, count: 1 });
  await pressAndAdvanceTimers(/Export all days/);

  await pressAndAdvanceTimers('Retry');

  expect(readSharedDays(services)).toHaveLength(2);
});

test('a canceled export shares nothing', async () => {
  const { server, services } = await renderProfileWithDays();
  const heldDownload = server.failures.holdNextReply(TRACK_DOWNLOAD.pattern);
  await pressAndAdvanceTimers(/Export all days/);
  const releaseReply = await heldDownload;

  await pressAndAdvanceTimers('Cancel');
  releaseReply();
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(services.share.sharedFiles).toEqual([]);
});
