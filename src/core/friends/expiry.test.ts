import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';

import { roundRemainingTime } from './expiry';

test.each([
  [7 * MS_PER_DAY - MS_PER_MINUTE, 7, 'day'],
  [25 * MS_PER_HOUR, 1, 'day'],
  [23 * MS_PER_HOUR, 23, 'hour'],
  [MS_PER_MINUTE, 1, 'hour'],
])('rounds %i ms to count=%i, unit=%s', (remainingMs, count, unit) => {
  expect(roundRemainingTime(remainingMs)).toEqual({ count, unit });
});
