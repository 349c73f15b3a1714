import { MS_PER_DAY, MS_PER_MINUTE } from '@core/time/constants';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openStopDialog, startRecording, stopRecording, waitForReplay } from '../support/recording';

async function captureScreenWithText(phone: Phone, name: string, text: string) {
  await expect(phone.getText(text)).toBeVisible();
  await phone.captureScreen(name);
}

test('Recording @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({ user, devSettings: { replaySpeed: 120 } });
  const { t } = phone;
  await startRecording(phone);
  await waitForReplay(phone, 12 * MS_PER_MINUTE);
  await phone.setDevSettings({ replaySpeed: 1 });
  await expect.poll(() => phone.readStat(t('stats.runs'))).toBe(2);
  await phone.captureScreen('recording');
  await expect(phone.getButton(t('recording.pause'))).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton(t('recording.holdToStop'))).toBeInViewport({ ratio: 1 });

  await phone.pressButton(t('recording.minimize'));
  await captureScreenWithText(phone, 'recording-bar', t('recording.open'));

  await phone.restartApp();
  await captureScreenWithText(phone, 'recording-bar-interrupted', t('recording.open'));
  await phone.pressButton(t('recording.open'));
  await captureScreenWithText(phone, 'recording-interrupted', t('recording.lastRun'));
  await openStopDialog(phone);
  await captureScreenWithText(phone, 'recording-stop', t('recording.stopDialog.title'));

  await phone.pressButton(t('common.cancel'));
  await phone.setDevSettings({ clockOffsetMs: 2 * MS_PER_DAY });
  await captureScreenWithText(
    phone,
    'recording-earlier-day',
    t('recording.problem.earlierDay.advice'),
  );
});

test('Recording without access or signal @check-12', async ({ openPhone, user }) => {
  const phone = await openPhone({
    user,
    devSettings: {
      isLocationServiceEnabled: false,
      foregroundPermission: 'denied',
      isLocationPrecise: false,
      backgroundPermission: 'denyOnRequest',
      gpsSignal: 'none',
      replayTrack: 'threeDescents',
      replaySpeed: 1,
    },
  });
  const { t } = phone;
  const accessSteps = [
    ['serviceDisabled', 'service-disabled', { isLocationServiceEnabled: true }],
    ['permissionDenied', 'permission-denied', { foregroundPermission: 'granted' }],
    ['approximate', 'approximate', { isLocationPrecise: true }],
  ] as const;
  for (const [problem, name, correction] of accessSteps) {
    await phone.pressButton(t('recording.record'));
    await captureScreenWithText(
      phone,
      `recording-${name}`,
      t(`recording.access.${problem}.message`),
    );
    await phone.pressButton(t('common.cancel'));
    await phone.setDevSettings(correction);
  }

  await phone.pressButton(t('recording.record'));
  await captureScreenWithText(
    phone,
    'recording-background',
    t('recording.access.background.title'),
  );
  await phone.pressButton(t('recording.access.background.continue'));
  await captureScreenWithText(phone, 'recording-foreground-only', t('recording.lastRun'));
  await phone.setDevSettings({ clockOffsetMs: MS_PER_MINUTE });
  await captureScreenWithText(phone, 'recording-no-signal', t('recording.problem.noSignal.advice'));
  await stopRecording(phone);
  await captureScreenWithText(phone, 'recording-discarded', t('recording.discarded'));
});
