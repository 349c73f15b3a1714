import type { MapFeatureProperties } from '@core/area/types';
import { getLineLengthM, METERS_PER_DEGREE_LAT, toLatLon } from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';
import type { RouteStep } from '@core/plannedRoute/types';

import { buildLift, buildPiste, buildPointOfInterest } from './mapFeatures';

type Properties = Partial<MapFeatureProperties>;

/** A position at the equator. The default elevation is that of a slope rising 25% to the north. */
function buildCoordinate(eastM: number, northM: number, elevationM = northM / 4): Coordinate3d {
  return [eastM / METERS_PER_DEGREE_LAT, northM / METERS_PER_DEGREE_LAT, elevationM];
}

export function buildPosition(eastM: number, northM: number) {
  return toLatLon(buildCoordinate(eastM, northM));
}

/** Parses space-separated `eastM,northM[,elevationM]` vertices, like the points of an SVG polyline. */
function parseVertices(vertices: string) {
  return vertices.split(' ').map((vertex) => {
    const [eastM = 0, northM = 0, elevationM] = vertex.split(',').map(Number);
    return buildCoordinate(eastM, northM, elevationM);
  });
}

export function buildSlopePiste(id: string, vertices: string, properties: Properties = {}) {
  return buildPiste({ id, name: id, coordinates: parseVertices(vertices), ...properties });
}

export function buildSlopeLift(id: string, vertices: string, properties: Properties = {}) {
  return buildLift({ id, name: id, coordinates: parseVertices(vertices), ...properties });
}

export function buildSlopeHut(eastM: number, northM: number) {
  return buildPointOfInterest({ coordinates: buildCoordinate(eastM, northM) });
}

/** Formats each step as its feature id and its length in meters. */
export function formatSteps(steps: readonly RouteStep[]) {
  return steps.map(
    ({ feature, coordinates }) => `${feature.id} ${Math.round(getLineLengthM(coordinates))}`,
  );
}

/** Returns the formatted steps of a result, or its status when it has none. */
export function formatResult({ status, steps }: { status: string; steps?: RouteStep[] }) {
  return steps === undefined ? status : formatSteps(steps);
}
