import { buildDescent, buildStop, buildTrack } from '@test/factories/tracks';

import { analyzeTrack } from '@core/track/analyzeTrack';
import { NO_EDITS } from '@core/track/edits';
import { isFromEarlierDay, suggestTrim } from './forgottenRecording';

test.each([
  ['2025-01-15T09:00', '2025-01-15T23:59', false],
  ['2025-01-15T19:00', '2025-01-16T03:59', false],
  ['2025-01-15T19:00', '2025-01-16T04:00', true],
  ['2025-01-15T03:00', '2025-01-15T08:00', false],
])('isFromEarlierDay for a start at %s is at %s %s', (startTime, currentTime, expected) => {
  const day = { startedAt: Date.parse(`${startTime}-07:00`), utcOffsetMin: -420 };

  expect(isFromEarlierDay(day, Date.parse(`${currentTime}-07:00`))).toBe(expected);
});

describe('suggestTrim', () => {
  test('keeps the runs of a track that continues for 4 h', () => {
    const points = buildTrack([buildDescent(), buildStop({ durationSec: 4 * 3600 })]);
    const analysis = analyzeTrack(points);

    const trim = suggestTrim(analysis)?.range ?? null;

    expect(trim).not.toBeNull();
    expect(analyzeTrack(points, { edits: { ...NO_EDITS, trim } }).runs).toEqual(analysis.runs);
  });

  test('ignores a 2 h stop after the last run', () => {
    const points = buildTrack([buildDescent(), buildStop({ durationSec: 2 * 3600 })]);

    expect(suggestTrim(analyzeTrack(points))).toBeNull();
  });

  test('ignores a track without runs', () => {
    const points = buildTrack([buildStop({ durationSec: 4 * 3600 })]);

    expect(suggestTrim(analyzeTrack(points))).toBeNull();
  });
});
