import { randomUUID } from 'node:crypto';

import type { PlannedRoute } from '@core/plannedRoute/types';

import { buildArea } from './areas';
import { buildPiste } from './mapFeatures';
import { TRACK_START_T } from './tracks';

export function buildPlannedRoute(overrides: Partial<PlannedRoute> = {}): PlannedRoute {
  const { properties, geometry } = buildPiste();
  return {
    id: randomUUID(),
    areaId: buildArea().id,
    name: 'Morning loop',
    featureIds: [properties.id],
    steps: [{ feature: properties, coordinates: geometry.coordinates }],
    distanceM: 1200,
    verticalM: 300,
    updatedAt: TRACK_START_T,
    ...overrides,
  };
}
