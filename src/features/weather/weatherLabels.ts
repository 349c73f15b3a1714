import type { TFunction } from 'i18next';

import type { Formatter } from '@core/format/formatter';
import type { Quantity } from '@core/format/quantityFormatter';
import { getWeatherCondition } from '@core/weather/conditions';
import { roundAge } from '@core/weather/forecastAge';
import type { ForecastDay } from '@core/weather/types';

/** A missing value is shown as a dash, and its `text` is a phrase for screen readers. */
export function formatOptional(
  value: number | null,
  formatValue: (value: number) => Quantity,
  t: TFunction,
): Quantity {
  return value === null
    ? { value: '–', unit: '', text: t('weather.missingValue') }
    : formatValue(value);
}

/** False also for a trace that rounds to zero in the user's unit. */
export function hasSnowfall(snowfallCm: number | null, { formatSnowDepth }: Formatter): boolean {
  return formatSnowDepth(snowfallCm ?? 0).value !== formatSnowDepth(0).value;
}

export function getAgeLabel(ageMs: number, t: TFunction): string {
  const age = roundAge(ageMs);
  return age ? t(`weather.age.${age.unit}`, { count: age.count }) : t('weather.age.now');
}

export function getConditionLabel(weatherCode: number | null, t: TFunction): string {
  return t(`weather.condition.${getWeatherCondition(weatherCode) ?? 'unknown'}`);
}

/** The values of a table row as sentences, for screen readers. */
export function describeForecastDay(day: ForecastDay, formatter: Formatter, t: TFunction): string {
  const { formatHeight, formatSnowDepth, formatSpeed, formatTemperature } = formatter;
  return [
    getConditionLabel(day.weatherCode, t),
    t('weather.row.top', {
      high: formatOptional(day.topMaxTemperatureC, formatTemperature, t).text,
      low: formatOptional(day.topMinTemperatureC, formatTemperature, t).text,
    }),
    t('weather.row.base', {
      high: formatOptional(day.baseMaxTemperatureC, formatTemperature, t).text,
      low: formatOptional(day.baseMinTemperatureC, formatTemperature, t).text,
    }),
    t('weather.row.snow', { snowfall: formatOptional(day.snowfallCm, formatSnowDepth, t).text }),
    t('weather.row.wind', {
      speed: formatOptional(day.windSpeedKmh, formatSpeed, t).text,
      gust: formatOptional(day.windGustKmh, formatSpeed, t).text,
    }),
    t('weather.row.freezing', { height: formatOptional(day.freezingLevelM, formatHeight, t).text }),
  ].join('. ');
}
