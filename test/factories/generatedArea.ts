import { range } from 'd3-array';

import type { Difficulty, LiftType, MapFeature } from '@core/area/types';
import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT } from '@core/geo/distance';
import type { Coordinate3d } from '@core/geo/types';

import { buildLift, buildPiste, buildPointOfInterest } from './mapFeatures';

/** Gives 1,020 lines and about 21,000 vertices, the size of the world's largest ski areas. */
export const LARGE_AREA_LIFT_COUNT = 170;

const ORIGIN = { lat: 47, lon: 11 };
const METERS_PER_DEGREE_LON = getMetersPerDegreeLon(ORIGIN.lat);
const LIFT_SPACING_M = 800;
const LIFT_LENGTH_M = 1500;
const BASE_ELEVATION_M = 1500;
const LIFT_VERTICAL_M = 400;
const PISTE_SEGMENT_COUNT = 23;
const LIFT_TYPES: LiftType[] = ['gondola', 'chair_lift', 'chair_lift', 't-bar'];

/** `columnOffset` selects the lift at whose bottom station the piste ends. */
const PISTE_LAYOUTS: { difficulty: Difficulty; columnOffset: number; curveM: number }[] = [
  { difficulty: 'easy', columnOffset: -1, curveM: -180 },
  { difficulty: 'easy', columnOffset: 1, curveM: 180 },
  { difficulty: 'novice', columnOffset: 0, curveM: 320 },
  { difficulty: 'intermediate', columnOffset: 0, curveM: -120 },
  { difficulty: 'advanced', columnOffset: 0, curveM: 70 },
];

/** `heightRatio` is 0 in the valley and 1 on the ridge. Adjacent rows share one or the other. */
function getCoordinate(eastM: number, rowIndex: number, heightRatio: number): Coordinate3d {
  const northM = (rowIndex + (rowIndex % 2 === 0 ? heightRatio : 1 - heightRatio)) * LIFT_LENGTH_M;
  return [
    ORIGIN.lon + eastM / METERS_PER_DEGREE_LON,
    ORIGIN.lat + northM / METERS_PER_DEGREE_LAT,
    BASE_ELEVATION_M + heightRatio * LIFT_VERTICAL_M,
  ];
}

function generateSector(liftIndex: number, liftCount: number): MapFeature[] {
  const columnCount = Math.ceil(Math.sqrt(liftCount));
  const rowIndex = Math.floor(liftIndex / columnCount);
  const eastM = (liftIndex % columnCount) * LIFT_SPACING_M;

  const lift = buildLift({
    id: `lift-${liftIndex + 1}`,
    name: `Lift ${liftIndex + 1}`,
    liftType: LIFT_TYPES[liftIndex % LIFT_TYPES.length],
    coordinates: [getCoordinate(eastM, rowIndex, 0), getCoordinate(eastM, rowIndex, 1)],
  });
  const pistes = PISTE_LAYOUTS.map(({ difficulty, columnOffset, curveM }, layoutIndex) => {
    const neighborIndex = liftIndex + columnOffset;
    const hasNeighbor =
      neighborIndex < liftCount && Math.floor(neighborIndex / columnCount) === rowIndex;
    const traverseM = hasNeighbor ? columnOffset * LIFT_SPACING_M : 0;
    const coordinates = range(PISTE_SEGMENT_COUNT + 1).map((vertexIndex) => {
      const ratio = vertexIndex / PISTE_SEGMENT_COUNT;
      const offsetM = traverseM * ratio + curveM * Math.sin(Math.PI * ratio);
      return getCoordinate(eastM + offsetM, rowIndex, 1 - ratio);
    });
    const ref = String(liftIndex * PISTE_LAYOUTS.length + layoutIndex + 1);
    return buildPiste({ id: `piste-${ref}`, name: `Piste ${ref}`, ref, difficulty, coordinates });
  });
  const hut = buildPointOfInterest({
    id: `hut-${liftIndex + 1}`,
    name: `Hut ${liftIndex + 1}`,
    coordinates: getCoordinate(eastM + 340, rowIndex, 0.5),
  });
  return [lift, ...pistes, hut];
}

/**
 * Generates a deterministic ski area northeast of 47° N, 11° E in which every lift is reachable
 * from every other on easy pistes. Each lift comes with five pistes and a hut. Ids are `lift-1`,
 * `piste-1`, `hut-1` and so on.
 */
export function generateAreaFeatures(liftCount: number): MapFeature[] {
  return range(liftCount).flatMap((liftIndex) => generateSector(liftIndex, liftCount));
}
