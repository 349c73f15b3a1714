import { buildSkier } from '@test/factories/friends';

import { rankSkiers } from './ranking';

test('equal values share a rank, and the next rank is skipped', () => {
  const skiers = [
    buildSkier('ibex', { '2026/27': 100 }),
    buildSkier('owl', { '2026/27': 900 }),
    buildSkier('fox', { '2026/27': 900 }),
  ];

  const ranking = rankSkiers(skiers, '2026/27', 'verticalM');

  expect(ranking.map(({ rank, skier }) => `${rank} ${skier.id}`)).toEqual([
    '1 owl',
    '1 fox',
    '3 ibex',
  ]);
});

test('a skier without a day in the season ranks last with zero', () => {
  const skiers = [buildSkier('ibex', { '2025/26': 5000 }), buildSkier('owl', { '2026/27': 900 })];

  expect(rankSkiers(skiers, '2026/27', 'verticalM').at(-1)).toMatchObject({
    skier: { id: 'ibex' },
    totals: undefined,
    value: 0,
  });
});
