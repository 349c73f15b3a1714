import type { UnitSystem } from '@core/profile/types';

import { DISPLAY_UNITS, type DisplayUnit, type Measure } from './units';

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';
/** Shorter lengths read better in meters or feet. */
const MIN_LONG_LENGTH_M = 1000;

export interface Quantity {
  value: string;
  unit: string;
  /** `value` and `unit` together. */
  text: string;
}

export interface QuantityFormatter {
  units: Record<Measure, DisplayUnit>;
  formatCount(count: number): Quantity;
  /** An altitude or a vertical. */
  formatHeight(meters: number): Quantity;
  formatDistance(meters: number): Quantity;
  /** Like `formatDistance`, with a small unit for short lengths. */
  formatLength(meters: number): Quantity;
  formatSpeed(kmh: number): Quantity;
  formatSnowDepth(centimeters: number): Quantity;
  formatTemperature(celsius: number): Quantity;
  formatWeight(kilograms: number): Quantity;
  formatAngle(degrees: number): Quantity;
  formatFileSize(byteCount: number): Quantity;
  formatPercentage(fraction: number): Quantity;
  /** `16 min` or `3:42 h`. */
  formatDuration(seconds: number): Quantity;
  /** `4:12` or `2:14:36`. */
  formatTimer(seconds: number): Quantity;
}

function createQuantity(value: string, unit = ''): Quantity {
  return { value, unit, text: unit ? `${value}${NO_BREAK_SPACE}${unit}` : value };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createQuantityFormatter(locale: string, unitSystem: UnitSystem): QuantityFormatter {
  const units = DISPLAY_UNITS[unitSystem];
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const optionalDecimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentageFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  function formatInteger(value: number): string {
    // `|| 0` turns negative zero into zero.
    return integerFormat.format(Math.round(value) || 0).replace('-', MINUS_SIGN);
  }

  function formatHeight(meters: number): Quantity {
    return createQuantity(formatInteger(units.height.convert(meters)), units.height.symbol);
  }

  function formatDistance(meters: number): Quantity {
    const distance = units.distance.convert(meters);
    const format = distance === 0 || distance >= 100 ? integerFormat : decimalFormat;
    return createQuantity(format.format(distance), units.distance.symbol);
  }

  return {
    units,
    formatHeight,
    formatDistance,
    formatCount: (count) => createQuantity(formatInteger(count)),
    formatLength: (meters) =>
      meters < MIN_LONG_LENGTH_M ? formatHeight(meters) : formatDistance(meters),
    formatSpeed: (kmh) =>
      createQuantity(formatInteger(units.speed.convert(kmh)), units.speed.symbol),
    formatSnowDepth(centimeters) {
      const depth = units.snowDepth.convert(centimeters);
      const format = depth < 1 ? optionalDecimalFormat : integerFormat;
      return createQuantity(format.format(depth), units.snowDepth.symbol);
    },
    formatTemperature: (celsius) =>
      createQuantity(`${formatInteger(units.temperature.convert(celsius))}°`),
    formatWeight: (kilograms) =>
      createQuantity(
        optionalDecimalFormat.format(units.weight.convert(kilograms)),
        units.weight.symbol,
      ),
    formatAngle: (degrees) => createQuantity(`${formatInteger(degrees)}°`),
    formatFileSize: (byteCount) =>
      createQuantity(decimalFormat.format(Math.ceil(byteCount / 100_000) / 10), 'MB'),
    formatPercentage: (fraction) => createQuantity(percentageFormat.format(fraction)),
    formatDuration(seconds) {
      const minutes = Math.round(seconds / 60);
      return minutes < 60
        ? createQuantity(String(minutes), 'min')
        : createQuantity(`${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}`, 'h');
    },
    formatTimer(seconds) {
      const hours = Math.floor(seconds / 3600);
      const minutes = Math.floor(seconds / 60) % 60;
      const prefix = hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : String(minutes);
      return createQuantity(`${prefix}:${padToTwoDigits(Math.floor(seconds) % 60)}`);
    },
  };
}
