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

  test('can be undone', () => {
    expect(edits.includedRanges.reduce(undoIncludeExclusion, edits)).toEqual(NO_EDITS);
  });
});
