import { createStore } from 'zustand/vanilla';

import type { TrackFix } from '@core/day/types';

import { simulateThreeDescents } from '../../simulation/simulateThreeDescents';
import { startReplay, type ReplaySettings } from './replayPlayer';

const TRACK = simulateThreeDescents({ lat: 46, lon: 14 }, 0);

function createPlayer(replaySpeed: number) {
  jest.useFakeTimers();
  const devSettings = createStore<ReplaySettings>(() => ({
    replaySpeed,
    clockOffsetMs: 0,
    replayProgress: null,
  }));
  const clock = { getTime: () => Date.now() + devSettings.getState().clockOffsetMs };
  const fixes: TrackFix[] = [];

  async function playFor(durationMs: number) {
    const onFixes = async (batch: TrackFix[]) => void fixes.push(...batch);
    const stopReplay = startReplay(TRACK, { clock, devSettings, onFixes });
    await jest.advanceTimersByTimeAsync(durationMs);
    stopReplay();
  }

  return { clock, devSettings, fixes, playFor };
}

test.each([1, 20, 120])('keeps the clock within 2 s of the last fix at speed %d', async (speed) => {
  const { clock, fixes, playFor } = createPlayer(speed);

  await playFor(5000);

  expect(fixes).toHaveLength(5 * speed);
  expect(clock.getTime() - (fixes.at(-1)?.t ?? 0)).toBeLessThan(2000);
});

test('continues with the next fix after a pause', async () => {
  const { fixes, playFor } = createPlayer(20);
  await playFor(1000);
  await jest.advanceTimersByTimeAsync(60_000);

  await playFor(1000);

  expect(fixes.map(({ lat }) => lat)).toEqual(TRACK.slice(0, 40).map(({ lat }) => lat));
});

test('stops advancing the clock at the end of the track', async () => {
  const { devSettings, playFor } = createPlayer(120);
  await playFor(15_000);
  const expectedOffsetMs = devSettings.getState().clockOffsetMs;

  await playFor(15_000);

  expect(devSettings.getState().clockOffsetMs).toBe(expectedOffsetMs);
});
