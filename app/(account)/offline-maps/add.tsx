export { AddOfflineMapScreen as default } from '@features/offlineMaps/AddOfflineMapScreen';
