import type { BoundingBox, Coordinate3d } from '@core/geo/types';

/** From easiest to hardest. */
export const DIFFICULTIES = ['novice', 'easy', 'intermediate', 'advanced', 'expert'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** The regional scheme that assigns colors to difficulties. */
export type DifficultyConvention = 'europe' | 'north_america' | 'japan';

export type LiftType =
  | 'cable_car'
  | 'gondola'
  | 'chair_lift'
  | 'mixed_lift'
  | 'drag_lift'
  | 't-bar'
  | 'j-bar'
  | 'platter'
  | 'rope_tow'
  | 'magic_carpet'
  | 'funicular'
  | 'railway';

export interface SkiArea {
  id: string;
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string | null;
  bbox: BoundingBox;
  baseElevM: number;
  topElevM: number;
  liftCount: number;
  difficultyConvention: DifficultyConvention;
  dataVersion: number;
}

export interface MapFeatureProperties {
  id: string;
  kind: 'piste' | 'lift' | 'hut' | 'restaurant';
  name: string | null;
  /** The number on the signposts. */
  ref: string | null;
  difficulty: Difficulty | null;
  isUngroomed: boolean;
  liftType: LiftType | null;
  oneway: boolean | null;
  durationSec: number | null;
}

/** A piste or a lift. */
export interface LineFeature {
  type: 'Feature';
  geometry: { type: 'LineString'; coordinates: Coordinate3d[] };
  properties: MapFeatureProperties;
}

/** A hut or a restaurant. */
export interface PointFeature {
  type: 'Feature';
  geometry: { type: 'Point'; coordinates: Coordinate3d };
  properties: MapFeatureProperties;
}

export type MapFeature = LineFeature | PointFeature;

export interface AreaMatch {
  area: SkiArea;
  /** To the area's `bbox`: 0 inside it, null without a position. */
  distanceM: number | null;
}

export interface AreaSearchResult {
  matches: AreaMatch[];
  /** The server was slow or unreachable, so only areas seen before were considered. */
  isFromCache: boolean;
}
