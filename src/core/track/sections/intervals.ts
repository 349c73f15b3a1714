import { findSignalGaps } from '../passes/gaps';
import { findRests } from '../passes/movement';
import { partitionSamples } from '../sampleRanges';
import { getTimeRange, type Sample } from '../samples';
import type { IntervalKind, TrackInterval } from '../types';
import type { Section, SectionKind } from './section';

const INTERVAL_KINDS: Record<SectionKind, IntervalKind> = {
  run: 'run',
  lift: 'lift',
  liftDown: 'lift',
  vehicle: 'vehicle',
  rest: 'stationary',
  traverse: 'stationary',
  userExcluded: 'stationary',
};

function splitAtSignalGaps(samples: Sample[], kind: IntervalKind): TrackInterval[] {
  return partitionSamples(samples, findSignalGaps(samples)).map((part) => ({
    kind: part.isInRange ? 'signalGap' : kind,
    ...getTimeRange(part.samples),
  }));
}

function toIntervals({ kind, samples }: Section): TrackInterval[] {
  const leadInRests = kind === 'run' ? findRests(samples) : [];
  return partitionSamples(samples, leadInRests).flatMap((part) =>
    splitAtSignalGaps(part.samples, part.isInRange ? 'stationary' : INTERVAL_KINDS[kind]),
  );
}

export function buildIntervals(sections: readonly Section[]): TrackInterval[] {
  const intervals: TrackInterval[] = [];
  for (const interval of sections.flatMap(toIntervals)) {
    const last = intervals.at(-1);
    if (last?.kind === interval.kind && last.endT === interval.startT) last.endT = interval.endT;
    else intervals.push(interval);
  }
  return intervals;
}
