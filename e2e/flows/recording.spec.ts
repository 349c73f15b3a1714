import { MS_PER_MINUTE } from '@core/time/constants';

import { expect, test } from '../support/fixtures';
import { recordDay, startRecording, waitForReplay } from '../support/recording';

test('denied location is explained and creates no day @check-02', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, devSettings: { foregroundPermission: 'denyOnRequest' } });

  await phone.pressButton('Record');
  await expect(phone.getText('Allow location to record')).toBeVisible();
  await phone.pressButton('Open settings');

  expect((await phone.getDevSettings()).events).toMatchObject([{ type: 'openedSettings' }]);
  await expect(phone.getButton('Record')).toBeVisible();
  await phone.openTab('logbook');
  await expect(phone.getText('Record your first ski day')).toBeVisible();
});

test('three descents of 300 m give 3 runs and 900 m @check-03', async ({ phone }) => {
  await recordDay(phone);

  await expect.poll(() => phone.readStat('Runs')).toBe(3);
  expect(Math.abs((await phone.readStat('Vertical')) - 900)).toBeLessThanOrEqual(45);
});

test('a killed recording is paused with its points kept @check-04', async ({ openPhone, user }) => {
  const phone = await openPhone({
    user,
    devSettings: { replayTrack: 'threeDescents', replaySpeed: 120 },
  });
  await startRecording(phone);
  await waitForReplay(phone);

  await phone.restartApp();
  await phone.pressButton(/^Paused/);

  await expect(phone.getButton('Resume')).toBeVisible();
  await expect.poll(() => phone.readStat('Runs')).toBe(3);
});

test('holding Stop after a pause and a resume opens the summary', async ({ phone }) => {
  await phone.setDevSettings({ replayTrack: 'threeDescents' });
  await startRecording(phone);
  await waitForReplay(phone, MS_PER_MINUTE);
  await phone.pressButton('Pause');
  await phone.pressButton('Resume');
  await waitForReplay(phone, 2 * MS_PER_MINUTE);

  await phone.getButton('Hold to stop').hover();
  await phone.page.mouse.down();

  await expect(phone.page).toHaveURL(/\/days\//);
  await expect.poll(() => phone.readStat('Runs')).toBeGreaterThan(0);
});
