import { buildDaySummary } from '@test/factories/days';

import { listVisitedAreas } from './visitedAreas';

test('lists the most visited area first', () => {
  const vogelDay = buildDaySummary({ areaId: 'area-1', areaName: 'Vogel' });
  const ischglDay = buildDaySummary({ areaId: 'area-2', areaName: 'Ischgl' });

  expect(listVisitedAreas([vogelDay, ischglDay, ischglDay])).toEqual([
    { id: 'area-2', name: 'Ischgl', dayCount: 2 },
    { id: 'area-1', name: 'Vogel', dayCount: 1 },
  ]);
});

test('omits days outside every area', () => {
  expect(listVisitedAreas([buildDaySummary({ areaId: null })])).toEqual([]);
});
