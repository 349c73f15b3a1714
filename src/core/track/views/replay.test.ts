import type { TrackInterval } from '../types';
import { advanceReplayTime } from './replay';

const INTERVALS: TrackInterval[] = [
  { kind: 'stationary', startT: 0, endT: 100_000 },
  { kind: 'run', startT: 100_000, endT: 200_000 },
  { kind: 'run', startT: 900_000, endT: 1_000_000 },
];

test.each([
  ['plays a run at 80 times its speed', 100_000, 104_000],
  ['plays a rest faster', 0, 75_000],
  ['does not skip the start of the run after a rest', 75_000, 100_000],
  ['skips a pause', 200_000, 904_000],
  ['ends after the last interval', 1_000_000, null],
])('a replay %s', (_, t, expectedT) => {
  expect(advanceReplayTime(INTERVALS, t, 50)).toBe(expectedT);
});
