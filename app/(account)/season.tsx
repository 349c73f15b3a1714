export { SeasonScreen as default } from '@features/season/SeasonScreen';
