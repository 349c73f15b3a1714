import { getLocalDate } from '@core/time/localDate';

import { getSeason } from './season';

test.each([
  ['2025-01-15', '2024/25'],
  ['2025-06-30', '2024/25'],
  ['2025-07-01', '2025/26'],
  ['1999-12-31', '1999/00'],
])('%s is in season %s', (localDate, expected) => {
  expect(getSeason(localDate)).toBe(expected);
});

test('09:00 on 1 July at UTC+12 is in the new season', () => {
  const localDate = getLocalDate(Date.parse('2025-07-01T09:00:00+12:00'), 12 * 60);

  expect(getSeason(localDate)).toBe('2025/26');
});
