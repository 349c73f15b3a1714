import { DISPLAY_UNITS, KILOGRAMS_PER_POUND } from '@core/format/units';

import type { UnitSystem } from './types';

const MIN_WEIGHT_KG = 30;
const MAX_WEIGHT_KG = 250;
const DECIMAL_PATTERN = /^\d+(\.\d*)?$/;

/** Accepts a decimal comma and the symbol of `units`. Null for blank text, NaN for other text. */
export function parseWeightKg(text: string, units: UnitSystem): number | null {
  if (text.trim() === '') {
    return null;
  }
  const { symbol } = DISPLAY_UNITS[units].weight;
  const decimal = text.toLowerCase().replace(symbol, '').replace(',', '.').trim();
  const weight = DECIMAL_PATTERN.test(decimal) ? Number(decimal) : NaN;
  return units === 'imperial' ? weight * KILOGRAMS_PER_POUND : weight;
}

/** The weight is optional, so null is valid. */
export function isValidWeight(weightKg: number | null): boolean {
  return weightKg === null || (weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG);
}

/** The smallest and largest valid whole numbers in `units`. */
export function getWeightLimits(units: UnitSystem): { min: number; max: number } {
  const { convert } = DISPLAY_UNITS[units].weight;
  return { min: Math.ceil(convert(MIN_WEIGHT_KG)), max: Math.floor(convert(MAX_WEIGHT_KG)) };
}
