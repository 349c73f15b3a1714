import { getLocalDate } from '@core/time/localDate';

import { useServices } from './appContext';
import { useFormatter } from './useFormatter';

/** The returned function formats the date of `timestamp` in the device's time zone. */
export function useFormatTimestampDate(): (timestamp: number) => string {
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  return (timestamp) =>
    formatDate(getLocalDate(timestamp, clock.getUtcOffsetMin(timestamp)), 'dayMonthYear');
}
