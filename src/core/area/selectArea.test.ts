import { buildArea } from '@test/factories/areas';

import { selectArea } from './selectArea';

const LARGE_AREA = buildArea({ id: 'large', bbox: [14, 46, 14.2, 46.2] });
const NESTED_AREA = buildArea({ id: 'nested', bbox: [14, 46, 14.05, 46.05] });
const AREAS = [LARGE_AREA, NESTED_AREA];
const IN_BOTH = { lat: 46.02, lon: 14.02 };

test('selects the area with the most positions', () => {
  expect(selectArea([IN_BOTH, { lat: 46.1, lon: 14.1 }], AREAS)).toBe(LARGE_AREA);
});

test('selects the smaller area on a tie', () => {
  expect(selectArea([IN_BOTH], AREAS)).toBe(NESTED_AREA);
});

test('counts a position 30 m beside the outermost piste', () => {
  expect(selectArea([IN_BOTH, { lat: 46.05027, lon: 14.02 }], AREAS)).toBe(NESTED_AREA);
});

test('returns null outside every area', () => {
  expect(selectArea([{ lat: 47, lon: 14 }], AREAS)).toBeNull();
});
