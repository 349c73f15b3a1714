import { getLocalDate, type LocalDate } from '@core/time/localDate';

import { TrackFileError } from './trackFileError';
import type { TrackFileDay } from './types';

/** Returns the local date of the first point. */
export function getDayDate({ points, utcOffsetMin }: TrackFileDay): LocalDate {
  const [firstPoint] = points;
  if (firstPoint === undefined) {
    throw new TrackFileError('no_points', 'the day has no points');
  }
  return getLocalDate(firstPoint.t, utcOffsetMin);
}
