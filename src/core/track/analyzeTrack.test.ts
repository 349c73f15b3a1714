import { buildDescent, buildLiftRide, buildTrack } from '@test/factories/tracks';

import { analyzeTrack } from './analyzeTrack';

test('finds three runs and 900 m in three 300 m descents', () => {
  const legs = [buildDescent(), buildLiftRide(), buildDescent(), buildLiftRide(), buildDescent()];

  const analysis = analyzeTrack(buildTrack(legs));

  expect(analysis.runCount).toBe(3);
  expect(Math.abs(analysis.verticalM - 900)).toBeLessThan(45);
});
