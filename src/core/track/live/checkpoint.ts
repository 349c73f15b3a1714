import { max } from 'd3-array';

import { MS_PER_SECOND } from '@core/time/constants';

import { TRUSTED_SAMPLE_COUNT } from '../passes/filter';
import { findFirstIndex, sliceByTime } from '../sampleRanges';
import { getLastSample, getSample, type Sample } from '../samples';
import { isLongRest } from '../sections/leadIns';
import { createSection, type Section } from '../sections/section';
import type { TimeRange } from '../types';

/** How far the passes look to either side: a 60 s stop and the window that detects it. */
const CONTEXT_MS = 90 * MS_PER_SECOND;
/** Bounds the work on a track with no lift or rest; a run of an hour counts as two until Stop. */
const MAX_OPEN_SAMPLE_COUNT = 3600;

export function clipSections(sections: readonly Section[], range: TimeRange): Section[] {
  return sections.flatMap((section) => {
    if (section.startT >= range.startT && section.endT <= range.endT) return section;
    const samples = sliceByTime(section.samples, range);
    return samples.length > 1 ? createSection(section.kind, samples) : [];
  });
}

/** No later point can make such a section part of a run. */
function isFinal(section: Section, index: number): boolean {
  // A rest that starts the open points follows no glide, or was long before a checkpoint cut it.
  const isLeadingRest = section.kind === 'rest' && index === 0;
  return section.kind === 'lift' || isLeadingRest || isLongRest(section);
}

/** Returns the time of the latest sample before which later points change nothing, or null. */
export function findCheckpointT(
  samples: readonly Sample[],
  sections: readonly Section[],
): number | null {
  if (samples.length === 0) return null;
  const candidates = samples.length > MAX_OPEN_SAMPLE_COUNT ? sections : sections.filter(isFinal);
  const range = { startT: -Infinity, endT: getLastSample(samples).t - CONTEXT_MS };
  return max(candidates, ({ samples }) => sliceByTime(samples, range).at(-1)?.t) ?? null;
}

/** Returns the time from which points are needed to classify what follows `checkpointT`. */
export function getContextStartT(samples: readonly Sample[], checkpointT: number): number {
  const trustedIndex = findFirstIndex(samples, 't', checkpointT) - TRUSTED_SAMPLE_COUNT;
  const contextIndex = findFirstIndex(samples, 't', checkpointT - CONTEXT_MS);
  return getSample(samples, Math.max(0, Math.min(trustedIndex, contextIndex))).t;
}
