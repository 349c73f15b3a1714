export { RunDetailScreen as default } from '@features/runDetail/RunDetailScreen';
