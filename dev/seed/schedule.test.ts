import { getSeason } from '@core/season/season';

import { createRandomGenerator } from '../simulation/random';
import { pickSkiDates } from './schedule';

function pickTwelveDates(today: string, seasonsAgo = 0) {
  return pickSkiDates({ today, seasonsAgo, dayCount: 12 }, createRandomGenerator(1));
}

test.each(['2025-07-13', '2025-10-01', '2025-12-01', '2026-01-09', '2026-06-30'])(
  'picks 12 distinct dates in the current season on %s',
  (today) => {
    const dates = [...new Set(pickTwelveDates(today))];

    expect(dates.map(getSeason)).toEqual(Array(12).fill('2025/26'));
  },
);

test('ends the current season yesterday', () => {
  expect(pickTwelveDates('2026-01-09').at(-1)).toBe('2026-01-08');
});

test.each([
  ['2025-07-01', []],
  ['2025-07-03', ['2025-07-01', '2025-07-02']],
])('picks only the elapsed dates of a new season on %s', (today, expectedDates) => {
  expect(pickTwelveDates(today)).toEqual(expectedDates);
});

test('keeps the previous season in its winter', () => {
  const dates = pickTwelveDates('2025-08-15', 1);

  expect(dates.filter((date) => date >= '2024-11-28' && date <= '2025-04-05')).toHaveLength(12);
});
