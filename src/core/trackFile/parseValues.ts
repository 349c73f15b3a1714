/** Parsers of single values. Each returns NaN for missing or malformed text. */
import { MS_PER_MINUTE, MS_PER_SECOND } from '@core/time/constants';

const UTC_OFFSET_PATTERN = /^[+-]\d\d(?::?\d\d)?$/;
/** The usual form, which `Date.parse` reads the same way on every engine. */
const CANONICAL_DATE_TIME_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;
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
  if (!UTC_OFFSET_PATTERN.test(text)) {
    return NaN;
  }
  const offsetMin = Number(text.slice(1, 3)) * 60 + (text.length > 3 ? Number(text.slice(-2)) : 0);
  return text.startsWith('-') ? -offsetMin : offsetMin;
}

/** Parses ISO 8601. A time without a zone is UTC, as GPX defines it. */
export function parseDateTime(text: string): { t: number; utcOffsetMin: number } {
  if (CANONICAL_DATE_TIME_PATTERN.test(text)) {
    const utcOffsetMin = text.endsWith('Z') ? 0 : parseUtcOffsetMin(text.slice(-6));
    return { t: Date.parse(text), utcOffsetMin };
  }
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) {
    return { t: NaN, utcOffsetMin: NaN };
  }
  const [, date, hoursAndMinutes, seconds = '0', zone = '+00'] = match;
  const utcOffsetMin = parseUtcOffsetMin(zone);
  const clockTime =
    Date.parse(`${date}T${hoursAndMinutes}:00Z`) + parseDecimal(seconds) * MS_PER_SECOND;
  return { t: Math.round(clockTime - utcOffsetMin * MS_PER_MINUTE), utcOffsetMin };
}
