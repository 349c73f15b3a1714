import type { TrackFix } from '@core/day/types';

/** Resolves with false when no day is recording. */
export type FixSink = (fixes: readonly TrackFix[]) => Promise<boolean>;

export type LocationService = object;
