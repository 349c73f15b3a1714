import { buildDescent, buildTrack } from '@test/factories/tracks';

import { analyzeTrack } from '../analyzeTrack';
import { NO_EDITS } from '../edits';

test('a run that was left out while trimmed stays out without the trim', () => {
  const points = buildTrack([buildDescent({ verticalM: 300, durationSec: 300 })]);
  const startT = points[0]?.t ?? 0;
  const edits = { ...NO_EDITS, excludedRanges: [{ startT, endT: startT + 60_000 }] };

  expect(analyzeTrack(points, { edits }).runCount).toBe(0);
});
