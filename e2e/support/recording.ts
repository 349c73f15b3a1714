import { expect } from '@playwright/test';

import { MAX_REPLAY_SPEED } from '../../dev/standIns/location/settings';
import type { Phone } from './phone';

const REPLAY_TIMEOUT_MS = 120_000;

/** Starts on the Map tab and ends on the Recording screen. */
export async function startRecording(phone: Phone) {
  await phone.pressButton(phone.t('recording.record'));
  await expect(phone.getButton(phone.t('recording.pause'))).toBeVisible();
}

function setVisibilityState(phone: Phone, visibilityState: DocumentVisibilityState) {
  return phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/**
 * Resolves once `elapsedMs` of the track, or all of it, has been replayed. Meanwhile the app is in
 * the background, as on a locked phone, which also saves rendering the map for each fix.
 */
export async function waitForReplay(phone: Phone, elapsedMs = Infinity) {
  await setVisibilityState(phone, 'hidden');
  await phone.page.waitForFunction(
    (minElapsedMs) => {
      const progress = globalThis.devSettings.getState().replayProgress;
      return progress && (progress.isFinished || progress.elapsedMs >= minElapsedMs);
    },
    elapsedMs,
    { timeout: REPLAY_TIMEOUT_MS },
  );
  await setVisibilityState(phone, 'visible');
}

/** Dispatches the event, because a real click on a slow machine can last long enough to count as a hold. */
export async function openStopDialog(phone: Phone) {
  await phone.getButton(phone.t('recording.holdToStop')).dispatchEvent('click');
}

export async function stopRecording(phone: Phone) {
  await openStopDialog(phone);
  await phone.pressButton(phone.t('recording.stopDialog.confirm'));
}

/** Records three descents of 300 m in about 10 s, from the Map tab to the Day summary. */
export async function recordDay(phone: Phone) {
  await phone.setDevSettings({ replayTrack: 'threeDescents', replaySpeed: MAX_REPLAY_SPEED });
  await startRecording(phone);
  await waitForReplay(phone);
  await stopRecording(phone);
  await expect(phone.page).toHaveURL(/\/days\//);
}
