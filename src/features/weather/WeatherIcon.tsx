import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { getWeatherCondition, type WeatherCondition } from '@core/weather/conditions';
import type { IconName } from '@ui/components/Icon';
import { useColors } from '@ui/theme';
import { illustrationColors, type ColorName } from '@ui/tokens';

const CONDITION_ICONS: Record<WeatherCondition, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  rain: 'weather-pouring',
  freezingRain: 'weather-snowy-rainy',
  snow: 'weather-snowy',
  heavySnow: 'weather-snowy-heavy',
  thunderstorm: 'weather-lightning',
};

interface WeatherIconProps {
  weatherCode: number | null;
  size?: number;
  /** The sun keeps its own color. */
  color?: ColorName;
}

export function WeatherIcon({
  weatherCode,
  size = 24,
  color = 'secondary',
}: WeatherIconProps): ReactNode {
  const colors = useColors();
  const condition = getWeatherCondition(weatherCode);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={condition ? CONDITION_ICONS[condition] : 'thermometer'}
      size={size}
      color={condition === 'clear' ? illustrationColors.sun : colors[color]}
    />
  );
}
