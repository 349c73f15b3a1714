import type { MapFeatureProperties } from '@core/area/types';
import type { Coordinate } from '@core/geo/types';

export const MAX_POINT_COUNT = 300_000;

export interface TrackPoint {
  /** Unix milliseconds, like every timestamp in the app. */
  t: number;
  lat: number;
  lon: number;
  altM: number | null;
  /** Horizontal accuracy. */
  accuracyM: number | null;
  /** The receiver's speed. */
  speedMs: number | null;
  /** Increases at each resume. Nothing is added or drawn between segments. */
  segmentIndex: number;
}

export interface TimeRange {
  startT: number;
  endT: number;
}

export interface DayTotals {
  distanceM: number;
  verticalM: number;
  movingSec: number;
  maxSpeedKmh: number;
  runCount: number;
  lapCount: number;
  runDistanceM: number;
  runVerticalM: number;
}

export type PisteLabel = Pick<MapFeatureProperties, 'name' | 'ref' | 'difficulty' | 'isUngroomed'>;
export type LiftLabel = Pick<MapFeatureProperties, 'name' | 'liftType'>;

export interface Run extends TimeRange {
  /** Zero-based. */
  index: number;
  lapIndex: number;
  distanceM: number;
  verticalM: number;
  /** Over the moving time. */
  avgSpeedKmh: number;
  maxSpeedKmh: number;
  /** The pistes followed, in order. Empty when the match is uncertain. */
  pistes: PisteLabel[];
}

/** The runs between two lift rides. */
export interface Lap {
  index: number;
  /** The lift ridden before the lap; null when there is none or the match is uncertain. */
  lift: LiftLabel | null;
}

/** `stationary` is all time off runs, lifts and roads, including short traverses and excluded runs. */
export type IntervalKind = 'run' | 'lift' | 'stationary' | 'vehicle' | 'signalGap';

export interface TrackInterval extends TimeRange {
  kind: IntervalKind;
}

/** Movement that the totals omit. */
export interface Exclusion extends TimeRange {
  reason: 'liftDown' | 'vehicle' | 'userExcluded';
  distanceM: number;
  verticalM: number;
  lift: LiftLabel | null;
}

/** The user's corrections. They never delete points, so each is reversible. */
export interface DayEdits {
  /** The part of the recording that counts; null for all of it. */
  trim: TimeRange | null;
  /** Automatic exclusions that count after all. */
  includedRanges: TimeRange[];
  /** Runs that do not count. */
  excludedRanges: TimeRange[];
}

export interface DayAnalysis extends DayTotals {
  runs: Run[];
  laps: Lap[];
  /** Ordered and non-overlapping. Paused time has no interval. */
  intervals: TrackInterval[];
  exclusions: Exclusion[];
  edits: DayEdits;
  /** Simplified lines for list rows. */
  thumbnail: Coordinate[][];
}
