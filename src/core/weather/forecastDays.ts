import { getLocalDate } from '@core/time/localDate';

import type { Forecast, ForecastDay } from './types';

export type RelativeDay = 'past' | 'today' | 'future';

/** Compares dates in the area's time zone, not the device's. */
export function getRelativeDay(
  forecast: Forecast,
  { date }: ForecastDay,
  now: number,
): RelativeDay {
  const today = getLocalDate(now, forecast.utcOffsetMin);
  if (date === today) {
    return 'today';
  }
  return date < today ? 'past' : 'future';
}

/** Returns null when `forecast` does not cover `now`. */
export function findToday(forecast: Forecast, now: number): ForecastDay | null {
  return forecast.days.find((day) => getRelativeDay(forecast, day, now) === 'today') ?? null;
}
