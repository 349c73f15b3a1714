import {
  buildDescent,
  buildDrive,
  buildLiftRide,
  buildStop,
  buildTrack,
  getTrackTime,
} from '@test/factories/tracks';

import { analyzeTrack } from './analyzeTrack';
import {
  excludeRun,
  includeExclusion,
  moveTrimEdge,
  NO_EDITS,
  trimDay,
  undoExcludeRun,
  undoIncludeExclusion,
  undoTrimDay,
} from './edits';

const POINTS = buildTrack([
  buildDescent(),
  buildLiftRide(),
  buildDescent(),
  buildStop(),
  buildDrive(),
]);
const UNEDITED = analyzeTrack(POINTS);
const FIRST_100_SEC = { startT: getTrackTime(0), endT: getTrackTime(100) };

test('a trim counts only its range', () => {
  const edits = trimDay(NO_EDITS, FIRST_100_SEC);

  expect(analyzeTrack(POINTS, { edits })).toMatchObject({ distanceM: 800, verticalM: 200, edits });
});

test('a trim that ends before it starts is refused', () => {
  expect(() => trimDay(NO_EDITS, { startT: 2, endT: 1 })).toThrow(
    'startT=2 must be less than endT=1',
  );
});

test('a trim can be undone', () => {
  expect(undoTrimDay(trimDay(NO_EDITS, FIRST_100_SEC))).toEqual(NO_EDITS);
});

test.each([
  ['by its offset', 'startT', 30, 130],
  ['no earlier than the recording starts', 'startT', -999, 0],
  ['no later than the recording ends', 'endT', 999, 600],
  ['no later than a minute before the end', 'startT', 999, 440],
  ['no earlier than a minute after the start', 'endT', -999, 160],
] as const)('a trim edge moves %s', (_, edge, offsetSec, expectedSec) => {
  const trim = { startT: getTrackTime(100), endT: getTrackTime(500) };
  const bounds = { startT: getTrackTime(0), endT: getTrackTime(600) };

  const movedTrim = moveTrimEdge(trim, { edge, offsetMs: offsetSec * 1000 }, bounds);

  expect(movedTrim).toEqual({ ...trim, [edge]: getTrackTime(expectedSec) });
});

describe('an excluded run', () => {
  const edits = UNEDITED.runs.slice(0, 1).reduce(excludeRun, NO_EDITS);

  test('moves from the runs to the exclusions', () => {
    expect(analyzeTrack(POINTS, { edits })).toMatchObject({
      runs: [{ index: 0, lapIndex: 0 }],
      exclusions: [{ reason: 'userExcluded' }, { reason: 'vehicle' }],
    });
  });

  test('stays excluded after a trim shortens it', () => {
    expect(analyzeTrack(POINTS, { edits: trimDay(edits, FIRST_100_SEC) }).verticalM).toBe(0);
  });

  test('counts again after an undo', () => {
    const restoredEdits = analyzeTrack(POINTS, { edits }).exclusions.reduce(undoExcludeRun, edits);

    expect(analyzeTrack(POINTS, { edits: restoredEdits })).toEqual(UNEDITED);
  });
});

describe('an included exclusion', () => {
  const edits = UNEDITED.exclusions.reduce(includeExclusion, NO_EDITS);

  test('counts as a run', () => {
    expect(analyzeTrack(POINTS, { edits })).toMatchObject({ runCount: 3, exclusions: [] });
  });

  test('counts although it was once excluded as a run', () => {
    const staleEdits = UNEDITED.exclusions.reduce(excludeRun, NO_EDITS);

    const updatedEdits = UNEDITED.exclusions.reduce(includeExclusion, staleEdits);

    expect(analyzeTrack(POINTS, { edits: updatedEdits }).runCount).toBe(3);
  });

  test('can be undone', () => {
    expect(edits.includedRanges.reduce(undoIncludeExclusion, edits)).toEqual(NO_EDITS);
  });
});
