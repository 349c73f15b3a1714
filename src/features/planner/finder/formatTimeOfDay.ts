import type { Formatter } from '@core/format/formatter';
import type { TimeOfDay } from '@core/plannedRoute/timing';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';

export function formatTimeOfDay({ hour, minute }: TimeOfDay, formatter: Formatter): string {
  return formatter.formatClockTime(hour * MS_PER_HOUR + minute * MS_PER_MINUTE, 0);
}
