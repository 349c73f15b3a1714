import { prepareSegments } from '../passes/prepareSegments';
import { sliceByTime } from '../sampleRanges';
import type { Sample } from '../samples';
import type { DayAnalysis, TrackInterval, TrackPoint } from '../types';

export interface SampledInterval extends TrackInterval {
  samples: Sample[];
}

/** A day's filtered points with its stored intervals: the input of the other functions in views/. */
export interface TrackView {
  samples: Sample[];
  intervals: SampledInterval[];
}

export function joinSamplesWithIntervals(
  samples: Sample[],
  intervals: readonly TrackInterval[],
): TrackView {
  return {
    samples,
    intervals: intervals.map((interval) => ({
      ...interval,
      samples: sliceByTime(samples, interval),
    })),
  };
}

/** Filters and smooths the points, but classifies nothing. Create one per opened day. */
export function createTrackView(
  points: readonly TrackPoint[],
  analysis: Pick<DayAnalysis, 'intervals' | 'edits'>,
): TrackView {
  return joinSamplesWithIntervals(
    prepareSegments(points, analysis.edits.trim).flat(),
    analysis.intervals,
  );
}
