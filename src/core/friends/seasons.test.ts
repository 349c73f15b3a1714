import { buildSkier } from '@test/factories/friends';

import { getDefaultSeason, listSelectableSeasons } from './seasons';

const SKIERS = [
  buildSkier('owl', { '2023/24': 900 }),
  buildSkier('fox', { '2025/26': 900, '2023/24': 900 }),
];

test('lists the seasons of all skiers once, newest first', () => {
  expect(listSelectableSeasons(SKIERS, ['2026/27'])).toEqual(['2026/27', '2025/26', '2023/24']);
});

test('the default season is the newest one with a day', () => {
  expect(getDefaultSeason(SKIERS, '2026/27')).toBe('2025/26');
});

test('a day dated in a future season does not change the default season', () => {
  expect(getDefaultSeason([buildSkier('fox', { '2040/41': 900 })], '2026/27')).toBe('2026/27');
});
