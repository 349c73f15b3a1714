import { MS_PER_DAY } from '@core/time/constants';
import { buildForecast } from '@test/factories/forecasts';

import { getWeatherCondition } from './conditions';
import { findToday, getRelativeDay } from './forecastDays';

const START_TIME = Date.parse('2030-01-10T20:00:00Z');

test.each([
  [0, 'clear'],
  [48, 'fog'],
  [57, 'freezingRain'],
  [81, 'rain'],
  [85, 'snow'],
  [75, 'heavySnow'],
  [4, null],
  [null, null],
])('maps weather code %s to %s', (weatherCode, expected) => {
  expect(getWeatherCondition(weatherCode)).toBe(expected);
});

test('does not label the past dates of a two-day-old forecast as today', () => {
  const forecast = buildForecast({ startTime: START_TIME });
  const now = START_TIME + 2 * MS_PER_DAY;

  const relativeDays = forecast.days.map((day) => getRelativeDay(forecast, day, now));

  expect(relativeDays.slice(0, 4)).toEqual(['past', 'past', 'today', 'future']);
});

test('determines today in the time zone of the area', () => {
  const forecast = buildForecast({ startTime: START_TIME, utcOffsetMin: -480 });

  expect(findToday(forecast, Date.parse('2030-01-11T05:00:00Z'))?.date).toBe('2030-01-10');
});

test('finds no today in a week-old forecast', () => {
  expect(
    findToday(buildForecast({ startTime: START_TIME }), START_TIME + 7 * MS_PER_DAY),
  ).toBeNull();
});
