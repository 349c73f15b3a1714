export { TrimScreen as default } from '@features/daySummary/edits/TrimScreen';
