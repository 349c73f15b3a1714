export { RecordingScreen as default } from '@features/recording/RecordingScreen';
