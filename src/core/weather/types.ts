import type { LocalDate } from '@core/time/localDate';

/** Values are those of the area's top unless named otherwise. Null means unknown. */
interface CurrentConditions {
  /** A WMO code; see `getWeatherCondition`. */
  weatherCode: number | null;
  baseTemperatureC: number | null;
  topTemperatureC: number | null;
  windSpeedKmh: number | null;
  windGustKmh: number | null;
  freezingLevelM: number | null;
}

export interface ForecastDay {
  /** In the area's time zone. */
  date: LocalDate;
  weatherCode: number | null;
  baseMinTemperatureC: number | null;
  baseMaxTemperatureC: number | null;
  topMinTemperatureC: number | null;
  topMaxTemperatureC: number | null;
  snowfallCm: number | null;
  /** The day's maximum. */
  windSpeedKmh: number | null;
  windGustKmh: number | null;
  /** The day's median. */
  freezingLevelM: number | null;
}

export interface Forecast {
  utcOffsetMin: number;
  current: CurrentConditions;
  days: ForecastDay[];
}

export interface AvailableForecast {
  /** `cached` is shown with its age: it is an hour old or more, or the device is offline. */
  status: 'fresh' | 'cached';
  forecast: Forecast;
  ageMs: number;
}

export type ForecastState =
  | AvailableForecast
  /** The request failed and nothing is cached. */
  | { status: 'unavailableOffline' }
  | { status: 'unavailableForArea' };
