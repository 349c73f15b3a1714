import { buildDay, buildDayAnalysis, buildDaySummary } from '@test/factories/days';
import { buildRun, buildSummaryOnDate } from '@test/factories/seasons';

import { findBestDay, findBestRuns, findDayRecords } from './records';

test('each day metric has its own record', () => {
  const steepDay = buildDaySummary({ verticalM: 5000, distanceM: 20_000, runCount: 20 });
  const longDay = buildDaySummary({ verticalM: 3000, distanceM: 60_000, runCount: 9 });

  expect(findDayRecords([steepDay, longDay])).toMatchObject([
    { metric: 'verticalM', value: 5000, day: steepDay },
    { metric: 'distanceM', value: 60_000, day: longDay },
    { metric: 'runCount', value: 20, day: steepDay },
  ]);
});

test('the earlier of two equal days keeps the record', () => {
  const earlierDay = buildSummaryOnDate('2025-01-15');

  expect(findBestDay([buildSummaryOnDate('2025-01-16'), earlierDay])).toBe(earlierDay);
});

test('a value of 0 is no record', () => {
  const day = buildDaySummary({ verticalM: 0, runCount: 0, distanceM: 80 });

  expect(findDayRecords([day]).map(({ metric }) => metric)).toEqual(['distanceM']);
});

test('each run metric has its own best run', () => {
  const runs = [
    buildRun({ index: 0, distanceM: 4000 }),
    buildRun({ index: 1, maxSpeedKmh: 84 }),
    buildRun({ index: 2, verticalM: 900 }),
  ];

  expect(findBestRuns(buildDay({ analysis: buildDayAnalysis({ runs }) }))).toMatchObject([
    { metric: 'maxSpeedKmh', value: 84, runIndex: 1 },
    { metric: 'verticalM', value: 900, runIndex: 2 },
    { metric: 'distanceM', value: 4000, runIndex: 0 },
  ]);
});
