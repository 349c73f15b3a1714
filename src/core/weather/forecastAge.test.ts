import { MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';

import { roundAge } from './forecastAge';

test.each([
  [MS_PER_MINUTE - 1, null],
  [12 * MS_PER_MINUTE, { unit: 'minutes', count: 12 }],
  [115 * MS_PER_MINUTE, { unit: 'hours', count: 2 }],
  [47 * MS_PER_HOUR, { unit: 'days', count: 2 }],
])('rounds ageMs=%d to %j', (ageMs, expected) => {
  expect(roundAge(ageMs)).toEqual(expected);
});
