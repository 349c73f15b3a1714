import { getDistinctPistes } from '@core/area/pistes';
import { buildPiste } from '@test/factories/mapFeatures';
import { buildPisteLabel, buildRun } from '@test/factories/seasons';

import { getDistinctPisteLabels, getPisteProgress } from './pisteProgress';

test('a piste skied in several runs has one label', () => {
  const run = buildRun({ pistes: [buildPisteLabel({ ref: '1' })] });

  expect(getDistinctPisteLabels([run, run])).toEqual(run.pistes);
});

test('pistes that share only a number keep their own labels', () => {
  const pistes = [
    buildPisteLabel({ ref: '1', name: 'North' }),
    buildPisteLabel({ ref: '1', name: 'South' }),
  ];

  expect(getDistinctPisteLabels([buildRun({ pistes })])).toEqual(pistes);
});

test('a skied piste that is no longer mapped does not count', () => {
  const pistes = getDistinctPistes([buildPiste({ ref: '1' }), buildPiste({ ref: '2' })]);
  const labels = [buildPisteLabel({ ref: '1' }), buildPisteLabel({ ref: '9' })];

  expect(getPisteProgress(pistes, labels)).toMatchObject({
    skiedCount: 1,
    totalCount: 2,
    skiedFraction: 0.5,
    remainingPistes: [{ ref: '2' }],
  });
});

test('an area without pistes has a skied fraction of 0', () => {
  expect(getPisteProgress([], []).skiedFraction).toBe(0);
});
