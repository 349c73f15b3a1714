export { PistesSkiedScreen as default } from '@features/pistesSkied/PistesSkiedScreen';
