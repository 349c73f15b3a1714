export { DayLayout as default } from '@features/daySummary/openedDay/DayLayout';
