import { bisector, sum } from 'd3-array';

import { MS_PER_SECOND } from '@core/time/constants';

import type { Sample } from '../samples';
import type { IntervalKind, TimeRange, TrackInterval } from '../types';
import type { TrackView } from './trackView';

const TARGET_POINT_COUNT = 400;

export const endTimeBisector = bisector(({ endT }: TimeRange) => endT);

export interface AltitudePoint {
  t: number;
  altM: number;
}

export interface AltitudeSeries extends TrackInterval {
  /** Empty for a signal gap and for a track without altitudes. */
  points: AltitudePoint[];
}

export function toAltitudePoints(samples: readonly Sample[]): AltitudePoint[] {
  return samples
    .filter(({ altM }) => altM !== 0)
    .map(({ t, altM }) => ({ t, altM: Math.round(altM) }));
}

/** Keeps both ends and the first item of each period of `spacingMs`. */
export function downsampleByTime<Item extends { t: number }>(
  items: readonly Item[],
  spacingMs: number,
): Item[] {
  let nextT = -Infinity;
  return items.filter(({ t }, index) => {
    if (t < nextT) return index === items.length - 1;
    nextT = t - (t % spacingMs) + spacingMs;
    return true;
  });
}

/** Returns a series for each interval. Adjacent series share a point. */
export function getAltitudeSeries(view: TrackView): AltitudeSeries[] {
  const spacingMs = Math.ceil(
    sum(view.intervals, ({ startT, endT }) => endT - startT) / TARGET_POINT_COUNT,
  );
  return view.intervals.map(({ samples, ...interval }) => ({
    ...interval,
    points:
      interval.kind === 'signalGap' ? [] : toAltitudePoints(downsampleByTime(samples, spacingMs)),
  }));
}

export function getDurationSecByKind(
  intervals: readonly TrackInterval[],
): Record<IntervalKind, number> {
  const durationsSec = { run: 0, lift: 0, stationary: 0, vehicle: 0, signalGap: 0 };
  for (const { kind, startT, endT } of intervals)
    durationsSec[kind] += (endT - startT) / MS_PER_SECOND;
  return durationsSec;
}

/** From the start of the first interval to the end of the last one; null without intervals. */
export function getTimeSpan(intervals: readonly TimeRange[]): TimeRange | null {
  const [first, last] = [intervals[0], intervals.at(-1)];
  return first && last ? { startT: first.startT, endT: last.endT } : null;
}

export function getKindAtTime(
  intervals: readonly TrackInterval[],
  t: number,
): IntervalKind | 'paused' {
  const interval = intervals[endTimeBisector.left(intervals, t)];
  return interval && interval.startT <= t ? interval.kind : 'paused';
}
