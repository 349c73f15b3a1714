import type { UnitSystem } from '@core/profile/types';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const CENTIMETERS_PER_INCH = 2.54;
export const KILOGRAMS_PER_POUND = 0.45359237;

export interface DisplayUnit {
  symbol: string;
  /** Converts a stored value (m, km/h, cm, °C or kg) to this unit. */
  convert(value: number): number;
}

export type Measure = 'height' | 'distance' | 'speed' | 'snowDepth' | 'temperature' | 'weight';

export const DISPLAY_UNITS: Record<UnitSystem, Record<Measure, DisplayUnit>> = {
  metric: {
    height: { symbol: 'm', convert: (meters) => meters },
    distance: { symbol: 'km', convert: (meters) => meters / 1000 },
    speed: { symbol: 'km/h', convert: (kmh) => kmh },
    snowDepth: { symbol: 'cm', convert: (centimeters) => centimeters },
    temperature: { symbol: '°C', convert: (celsius) => celsius },
    weight: { symbol: 'kg', convert: (kilograms) => kilograms },
  },
  imperial: {
    height: { symbol: 'ft', convert: (meters) => meters / METERS_PER_FOOT },
    distance: { symbol: 'mi', convert: (meters) => meters / METERS_PER_MILE },
    speed: { symbol: 'mph', convert: (kmh) => (kmh * 1000) / METERS_PER_MILE },
    snowDepth: { symbol: 'in', convert: (centimeters) => centimeters / CENTIMETERS_PER_INCH },
    temperature: { symbol: '°F', convert: (celsius) => celsius * 1.8 + 32 },
    weight: { symbol: 'lb', convert: (kilograms) => kilograms / KILOGRAMS_PER_POUND },
  },
};
