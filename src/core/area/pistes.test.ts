import type { Coordinate3d } from '@core/geo/types';
import { buildLift, buildPiste } from '@test/factories/mapFeatures';

import { filterPistesByLabels, getDistinctPistes } from './pistes';

const OTHER_VALLEY: Coordinate3d[] = [
  [14.1, 46.01, 2000],
  [14.1, 46, 1700],
];
const SHARED_SECTION_FEATURES = [
  buildPiste({ id: 'shared', ref: '1, 2', name: 'One' }),
  buildPiste({ id: 'one', ref: '1', name: 'One' }),
  buildPiste({ id: 'two', ref: '2', name: 'Two' }),
];
const REUSED_NUMBER_FEATURES = [
  buildPiste({ id: 'north', ref: '1', name: 'North' }),
  buildPiste({ id: 'south', ref: '1', name: 'South', coordinates: OTHER_VALLEY }),
];

describe('getDistinctPistes', () => {
  test('orders numbers naturally, before names', () => {
    const features = [{ name: 'Alpha' }, { ref: '10' }, { ref: '2a' }, { ref: '2' }].map(
      buildPiste,
    );

    expect(getDistinctPistes(features).map(({ key }) => key)).toEqual(['2', '2a', '10', 'Alpha']);
  });

  test('leaves out lifts and unlabeled pistes', () => {
    expect(getDistinctPistes([buildLift({ ref: '1' }), buildPiste()])).toEqual([]);
  });

  test('merges connected parts with one number', () => {
    const features = [
      buildPiste({ id: 'a', ref: '1', name: 'Upper' }),
      buildPiste({ id: 'b', ref: '1' }),
    ];

    expect(getDistinctPistes(features)).toMatchObject([{ ref: '1', parts: features }]);
  });

  test('assigns a shared section to each of its pistes', () => {
    const [shared, one, two] = SHARED_SECTION_FEATURES;

    expect(getDistinctPistes(SHARED_SECTION_FEATURES)).toMatchObject([
      { ref: '1', name: 'One', parts: [shared, one] },
      { ref: '2', name: 'Two', parts: [shared, two] },
    ]);
  });

  test('separates pistes that reuse a number in another valley', () => {
    expect(getDistinctPistes(REUSED_NUMBER_FEATURES)).toMatchObject([
      { name: 'North' },
      { name: 'South' },
    ]);
  });
});

describe('filterPistesByLabels', () => {
  test('matches a renamed piste by its number', () => {
    const pistes = getDistinctPistes(SHARED_SECTION_FEATURES);

    expect(filterPistesByLabels(pistes, [{ ref: '2', name: 'Old' }])).toMatchObject([{ ref: '2' }]);
  });

  test('does not count a shared section for either piste', () => {
    const pistes = getDistinctPistes(SHARED_SECTION_FEATURES);

    expect(filterPistesByLabels(pistes, [{ ref: '1, 2', name: 'One' }])).toEqual([]);
  });

  test('resolves a reused number by name', () => {
    const pistes = getDistinctPistes(REUSED_NUMBER_FEATURES);

    expect(filterPistesByLabels(pistes, [{ ref: '1', name: 'South' }])).toMatchObject([
      { name: 'South' },
    ]);
  });
});
