/** Parsers of single values. Each returns NaN for missing or malformed text. */
import { MS_PER_MINUTE, MS_PER_SECOND } from '@core/time/constants';

const UTC_OFFSET_PATTERN = /^([+-])(\d\d):?(\d\d)?$/;
/** The usual form, which `Date.parse` reads the same way on every engine. */
const CANONICAL_UTC_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const DATE_TIME_PATTERN =
  /^\s*(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d(?:[.,]\d+)?))? ?(?:Z|UTC|([+-][\d:]+))?\s*$/i;

/** Accepts a decimal comma, which exporters write when they format with the phone's locale. */
export function parseDecimal(text = ''): number {
  const value = Number(text);
  if (Number.isNaN(value)) {
    return Number(text.replace(',', '.'));
  }
  return value === 0 && text.trim() === '' ? NaN : value;
}

/** Parses `+01:00`, `+0100` or `+01`. */
export function parseUtcOffsetMin(text = ''): number {
  const [, sign, hours, minutes = 0] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Parses ISO 8601. A time without a zone is UTC, as GPX defines it. `utcOffsetMin` is NaN for a
 * UTC time, which says nothing about the local time.
 */
export function parseDateTime(text: string): { t: number; utcOffsetMin: number } {
  if (CANONICAL_UTC_PATTERN.test(text)) {
    return { t: Date.parse(text), utcOffsetMin: NaN };
  }
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) {
    return { t: NaN, utcOffsetMin: NaN };
  }
  const [, date, hoursAndMinutes, seconds = '0', zone] = match;
  const utcOffsetMin = zone === undefined ? 0 : parseUtcOffsetMin(zone);
  const clockTime =
    Date.parse(`${date}T${hoursAndMinutes}:00Z`) + parseDecimal(seconds) * MS_PER_SECOND;
  return {
    t: Math.round(clockTime - utcOffsetMin * MS_PER_MINUTE),
    utcOffsetMin: utcOffsetMin === 0 ? NaN : utcOffsetMin,
  };
}
