export { OfflineMapsScreen as default } from '@features/offlineMaps/OfflineMapsScreen';
