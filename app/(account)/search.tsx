export { SearchScreen as default } from '@features/areaSearch/SearchScreen';
