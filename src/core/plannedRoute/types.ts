import type { MapFeatureProperties } from '@core/area/types';
import type { Coordinate3d } from '@core/geo/types';

export const MAX_ROUTE_FEATURE_COUNT = 500;

/** A copy of the part of a piste or lift that a route uses, so the route survives map updates. */
export interface RouteStep {
  feature: MapFeatureProperties;
  /** In the direction of travel. */
  coordinates: Coordinate3d[];
}

export interface PlannedRoute {
  id: string;
  areaId: string;
  name: string;
  featureIds: string[];
  steps: RouteStep[];
  distanceM: number;
  verticalM: number;
  updatedAt: number;
}

export interface NamedRoute extends Pick<PlannedRoute, 'areaId' | 'name' | 'steps'> {
  /** Absent for a route that is not saved. */
  id?: string;
}
