import type { LineFeature, MapFeatureProperties, PointFeature } from '@core/area/types';
import type { Coordinate3d } from '@core/geo/types';

type LineOptions = Partial<MapFeatureProperties> & { coordinates?: Coordinate3d[] };
type PointOptions = Partial<MapFeatureProperties> & { coordinates?: Coordinate3d };

const BASE: Coordinate3d = [14, 46, 1700];
const TOP: Coordinate3d = [14, 46.01, 2000];

const EMPTY_PROPERTIES = {
  name: null,
  ref: null,
  difficulty: null,
  isUngroomed: false,
  liftType: null,
  oneway: null,
  durationSec: null,
};

export function buildPiste({
  coordinates = [TOP, BASE],
  ...properties
}: LineOptions = {}): LineFeature {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties: {
      ...EMPTY_PROPERTIES,
      id: 'piste-1',
      kind: 'piste',
      difficulty: 'easy',
      oneway: true,
      ...properties,
    },
  };
}

export function buildLift({
  coordinates = [BASE, TOP],
  ...properties
}: LineOptions = {}): LineFeature {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties: {
      ...EMPTY_PROPERTIES,
      id: 'lift-1',
      kind: 'lift',
      liftType: 'chair_lift',
      ...properties,
    },
  };
}

export function buildPointOfInterest({
  coordinates = TOP,
  ...properties
}: PointOptions = {}): PointFeature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties: { ...EMPTY_PROPERTIES, id: 'hut-1', kind: 'hut', ...properties },
  };
}
