import { buildArea } from '@test/factories/areas';

import { filterAreasByName, rankAreasByDistance } from './areaSearch';

test.each([
  ['solden', 'Sölden'],
  ['POHOR', 'Smučišča Mariborsko Pohorje'],
  ['vallees trois', 'Les Trois Vallées'],
  ['tromso', 'Tromsø'],
  ['val d’isere', "Val d'Isère"],
  ['шерег', 'Шерегеш'],
])('"%s" finds only %s', (query, name) => {
  const matches = filterAreasByName([buildArea(), buildArea({ name })], query, null);

  expect(matches).toMatchObject([{ area: { name }, distanceM: null }]);
});

test('ranks containing areas first, the smaller before the larger', () => {
  const areas = [
    buildArea({ id: 'distant', bbox: [14, 47.01, 14.02, 47.02] }),
    buildArea({ id: 'large', bbox: [13.9, 45.9, 14.1, 46.1] }),
    buildArea({ id: 'small', bbox: [14, 46, 14.02, 46.02] }),
  ];

  expect(rankAreasByDistance(areas, { lat: 46.01, lon: 14.01 })).toMatchObject([
    { area: { id: 'small' }, distanceM: 0 },
    { area: { id: 'large' }, distanceM: 0 },
    { area: { id: 'distant' }, distanceM: 111_195 },
  ]);
});
