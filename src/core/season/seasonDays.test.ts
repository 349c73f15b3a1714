import { buildDaySummary } from '@test/factories/days';
import { buildSummaryOnDate } from '@test/factories/seasons';

import { groupDaysBySeason, listSeasons } from './seasonDays';

test('groups days by the season at the place where they were skied', () => {
  const startedAt = Date.parse('2025-06-30T21:00Z');
  const newZealandDay = buildDaySummary({ startedAt, utcOffsetMin: 12 * 60 });
  const chileDay = buildDaySummary({ startedAt, utcOffsetMin: -4 * 60 });

  expect(groupDaysBySeason([newZealandDay, chileDay])).toEqual([
    { season: '2025/26', days: [newZealandDay] },
    { season: '2024/25', days: [chileDay] },
  ]);
});

test('lists the current season first, even without a day', () => {
  const days = ['2025-02-01', '2025-01-15', '2023-01-15'].map((date) => buildSummaryOnDate(date));

  expect(listSeasons(days, '2027-01-09')).toEqual(['2026/27', '2024/25', '2022/23']);
});
