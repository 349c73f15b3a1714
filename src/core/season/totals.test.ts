import { buildDaySummary } from '@test/factories/days';
import { buildSummaryOnDate } from '@test/factories/seasons';

import { computeTotals, getVerticalDifferenceM } from './totals';

function buildDays(verticalsByDate: Record<string, number>) {
  return Object.entries(verticalsByDate).map(([date, verticalM]) =>
    buildSummaryOnDate(date, { verticalM }),
  );
}

describe('computeTotals', () => {
  test('sums two recordings of one date as two days', () => {
    const days = [
      buildDaySummary({
        runCount: 3,
        distanceM: 6000,
        verticalM: 900,
        movingSec: 100,
        maxSpeedKmh: 71,
      }),
      buildDaySummary({
        runCount: 4,
        distanceM: 7000,
        verticalM: 1000,
        movingSec: 200,
        maxSpeedKmh: 55,
      }),
    ];

    expect(computeTotals(days)).toEqual({
      days: 2,
      runs: 7,
      distanceM: 13_000,
      verticalM: 1900,
      movingSec: 300,
      maxSpeedKmh: 71,
    });
  });

  test('gives zeros without days', () => {
    expect(computeTotals([])).toEqual({
      days: 0,
      runs: 0,
      distanceM: 0,
      verticalM: 0,
      movingSec: 0,
      maxSpeedKmh: 0,
    });
  });
});

describe('getVerticalDifferenceM', () => {
  test('counts the previous season up to and including the same date', () => {
    const days = buildDays({ '2026-12-20': 5000, '2026-01-10': 4000, '2026-01-09': 2000 });

    expect(getVerticalDifferenceM(days, '2026/27', '2027-01-09')).toBe(3000);
  });

  test('on 29 February counts the previous season up to 28 February', () => {
    const days = buildDays({ '2028-01-05': 500, '2027-03-01': 4000, '2027-02-28': 2000 });

    expect(getVerticalDifferenceM(days, '2027/28', '2028-02-29')).toBe(-1500);
  });

  test('compares a finished season with the whole season before it', () => {
    const days = buildDays({ '2026-03-01': 5000, '2025-06-30': 4000 });

    expect(getVerticalDifferenceM(days, '2025/26', '2026-07-01')).toBe(1000);
  });

  test('is null when the season before has no days', () => {
    const days = buildDays({ '2026-12-20': 5000, '2024-12-20': 4000 });

    expect(getVerticalDifferenceM(days, '2026/27', '2027-01-09')).toBeNull();
  });
});
