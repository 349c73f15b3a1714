export type WeatherCondition =
  | 'clear'
  | 'partlyCloudy'
  | 'cloudy'
  | 'fog'
  | 'rain'
  | 'freezingRain'
  | 'snow'
  | 'heavySnow'
  | 'thunderstorm';

const WMO_CODES: readonly [WeatherCondition, number[]][] = [
  ['clear', [0, 1]],
  ['partlyCloudy', [2]],
  ['cloudy', [3]],
  ['fog', [45, 48]],
  ['rain', [51, 53, 55, 61, 63, 65, 80, 81, 82]],
  ['freezingRain', [56, 57, 66, 67]],
  ['snow', [71, 73, 77, 85]],
  ['heavySnow', [75, 86]],
  ['thunderstorm', [95, 96, 99]],
];

/** Returns null for a missing or unknown code. */
export function getWeatherCondition(weatherCode: number | null): WeatherCondition | null {
  const entry = WMO_CODES.find(([, codes]) => codes.some((code) => code === weatherCode));
  return entry?.[0] ?? null;
}
