import { MS_PER_MINUTE } from '@core/time/constants';
import type { LocalDate } from '@core/time/localDate';

const DATE_STYLES = {
  /** Thu 7 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu 7 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Thu */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** The output never depends on the device's time zone. */
export interface DateFormatter {
  formatDate(localDate: LocalDate, style: DateStyle): string;
  formatClockTime(timestamp: number, utcOffsetMin: number): string;
}

export function createDateFormatter(locale: string): DateFormatter {
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  // Constructing an Intl format is slow on Hermes.
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

  return {
    formatDate(localDate, style) {
      const format =
        dateFormats.get(style) ??
        new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
      dateFormats.set(style, format);
      return format.format(Date.parse(localDate));
    },
    formatClockTime: (timestamp, utcOffsetMin) =>
      timeFormat.format(timestamp + utcOffsetMin * MS_PER_MINUTE),
  };
}
