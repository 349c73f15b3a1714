export { DaySummaryScreen as default } from '@features/daySummary/DaySummaryScreen';
