import lookUpTimeZone from '@photostructure/tz-lookup';

import { MS_PER_MINUTE } from '@core/time/constants';
import type { TrackPoint } from '@core/track/types';

const DEGREES_PER_HOUR = 15;

function getTimeZoneOffsetMin(timeZone: string, t: number): number {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }).formatToParts(t);

  function getField(type: Intl.DateTimeFormatPartTypes): number {
    return Number(parts.find((part) => part.type === type)?.value);
  }

  const clockTime = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    // Some engines number the first hour of a day 24.
    getField('hour') % 24,
    getField('minute'),
  );
  return clockTime / MS_PER_MINUTE - Math.floor(t / MS_PER_MINUTE);
}

/** Returns the UTC offset in force at the point's position and time, daylight saving included. */
export function findUtcOffsetMin({ lat, lon, t }: Pick<TrackPoint, 'lat' | 'lon' | 't'>): number {
  const timeZone = lookUpTimeZone(lat, lon);
  try {
    return getTimeZoneOffsetMin(timeZone, t);
  } catch (error) {
    // An old phone's time zone database lacks recent names such as Europe/Kyiv.
    if (error instanceof RangeError) {
      return Math.round(lon / DEGREES_PER_HOUR) * 60;
    }
    throw error;
  }
}
