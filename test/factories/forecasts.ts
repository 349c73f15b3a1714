import { range } from 'd3-array';

import { MS_PER_DAY } from '@core/time/constants';
import { getLocalDate } from '@core/time/localDate';
import type { Forecast } from '@core/weather/types';
import { INITIAL_TIME } from '@test/fakes/fakeClock';

/** Seven days, the first of which contains `startTime`. */
export function buildForecast({
  startTime = INITIAL_TIME,
  utcOffsetMin = 60,
  ...overrides
}: Partial<Forecast> & { startTime?: number } = {}): Forecast {
  return {
    utcOffsetMin,
    current: {
      weatherCode: 73,
      baseTemperatureC: -3,
      topTemperatureC: -6,
      windSpeedKmh: 22,
      windGustKmh: 38,
      freezingLevelM: 950,
    },
    days: range(7).map((index) => ({
      date: getLocalDate(startTime + index * MS_PER_DAY, utcOffsetMin),
      weatherCode: index === 0 ? 73 : 1,
      baseMinTemperatureC: index - 7,
      baseMaxTemperatureC: index - 2,
      topMinTemperatureC: index - 10,
      topMaxTemperatureC: index - 5,
      snowfallCm: index === 0 ? 14 : 0,
      windSpeedKmh: 24 - index,
      windGustKmh: 40 - index,
      freezingLevelM: 900 + 100 * index,
    })),
    ...overrides,
  };
}
