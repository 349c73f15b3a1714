import type { MapFeature } from '@core/area/types';

import { describeRun } from './describeRun';
import { NO_EDITS } from './edits';
import { type AreaIndex, createAreaIndex } from './matching/areaIndex';
import { matchLift } from './matching/matchLift';
import { prepareSegments } from './passes/prepareSegments';
import { classifySegment } from './sections/classifySegment';
import { buildIntervals } from './sections/intervals';
import { isExclusionReason, type Section } from './sections/section';
import { addSection, toDayTotals, ZERO_TOTALS } from './totals';
import type { DayAnalysis, DayEdits, Exclusion, Lap, LiftLabel, Run, TrackPoint } from './types';
import { buildThumbnail } from './views/thumbnail';

export interface AnalysisOptions {
  /** Without them no lift ridden down is recognized, and runs and laps have no names. */
  features?: readonly MapFeature[];
  edits?: DayEdits;
}

function describeExclusion(section: Section, area: AreaIndex): Exclusion | null {
  if (!isExclusionReason(section.kind)) return null;
  return {
    reason: section.kind,
    startT: section.startT,
    endT: section.endT,
    distanceM: Math.round(section.distanceM),
    verticalM: Math.round(section.verticalM),
    lift: section.kind === 'liftDown' ? matchLift(section.samples, area.lifts) : null,
  };
}

/** Applies the rules of docs/track-rules.md to the points of one day. */
export function analyzeTrack(
  points: readonly TrackPoint[],
  { features = [], edits = NO_EDITS }: AnalysisOptions = {},
): DayAnalysis {
  const area = createAreaIndex(features);
  const sections = prepareSegments(points, edits.trim).flatMap((segment) =>
    classifySegment(segment, { area, edits }),
  );

  const runs: Run[] = [];
  const laps: Lap[] = [];
  let totals = ZERO_TOTALS;
  let lift: LiftLabel | null = null;
  for (const section of sections) {
    totals = addSection(totals, section);
    if (section.kind === 'lift') lift = matchLift(section.samples, area.lifts);
    if (section.kind === 'run') runs.push(describeRun(section, totals, area));
    if (totals.lapCount > laps.length) {
      laps.push({ index: laps.length, lift });
      lift = null;
    }
  }

  return {
    ...toDayTotals(totals),
    runs,
    laps,
    intervals: buildIntervals(sections),
    exclusions: sections.flatMap((section) => describeExclusion(section, area) ?? []),
    edits,
    thumbnail: buildThumbnail(sections),
  };
}
