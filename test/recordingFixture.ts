import type { TrackFix } from '@core/day/types';

import type { TestServices } from './createTestServices';
import { flushPendingWork } from './syncFixture';

/** Advances the clock to the last of `fixes` and delivers them in one batch. */
export async function receiveFixes({ clock, location }: TestServices, fixes: readonly TrackFix[]) {
  clock.setTime(fixes.at(-1)?.t ?? clock.getTime());
  await location.deliverFixes(fixes);
  await flushPendingWork();
}

/** Advances both the clock and the timers. */
export async function advanceTime({ clock }: TestServices, durationMs: number) {
  clock.advanceTime(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

export async function returnFromBackground({ device }: TestServices) {
  device.setInForeground(false);
  device.setInForeground(true);
  await flushPendingWork();
}

/** Resolves with a function that ends the failure. */
export async function simulateFullDisk(
  { database }: TestServices,
  triggerEvent = 'INSERT ON active_day_points',
) {
  await database.executeScript(
    `CREATE TRIGGER full_disk BEFORE ${triggerEvent} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
  return () => database.executeScript('DROP TRIGGER full_disk');
}
