import { groups, max, mean, pairs, sum } from 'd3-array';

import type { MapFeature } from '@core/area/types';
import { getDistanceM, toCoordinate } from '@core/geo/distance';
import { MS_PER_SECOND } from '@core/time/constants';

import { NO_EDITS } from './edits';
import type { DayAnalysis, DayEdits, Run, TrackPoint } from './types';

export interface AnalysisOptions {
  features?: readonly MapFeature[];
  edits?: DayEdits;
}

interface Step {
  startT: number;
  endT: number;
  distanceM: number;
  dropM: number;
  speedKmh: number;
}

function getSteps(points: TrackPoint[]): Step[] {
  const smoothed = points.map((point, index) => ({
    ...point,
    altM: mean(points.slice(Math.max(0, index - 2), index + 3), ({ altM }) => altM) ?? 0,
  }));
  return pairs(smoothed, (from, to) => {
    const distanceM = getDistanceM(from, to);
    const speedKmh = (3600 * distanceM) / (to.t - from.t);
    return { startT: from.t, endT: to.t, distanceM, dropM: from.altM - to.altM, speedKmh };
  }).filter(({ speedKmh }) => speedKmh >= 1 && speedKmh <= 150);
}

function findRuns(steps: Step[]): Run[] {
  const descents: Step[][] = [];
  for (const step of steps.filter(({ dropM }) => dropM > 0)) {
    const lastEndT = descents.at(-1)?.at(-1)?.endT ?? -Infinity;
    if (step.startT - lastEndT > 55 * MS_PER_SECOND) descents.push([]);
    descents.at(-1)?.push(step);
  }
  return descents
    .map((descent) => ({
      startT: descent[0]?.startT ?? 0,
      endT: descent.at(-1)?.endT ?? 0,
      distanceM: Math.round(sum(descent, (step) => step.distanceM)),
      verticalM: Math.round(sum(descent, (step) => step.dropM)),
      avgSpeedKmh: Math.round(mean(descent, (step) => step.speedKmh) ?? 0),
      maxSpeedKmh: Math.round(max(descent, (step) => step.speedKmh) ?? 0),
    }))
    .filter((run) => run.verticalM >= 20 && run.endT - run.startT >= 30 * MS_PER_SECOND)
    .map((run, index) => ({ ...run, index, lapIndex: index, pistes: [] }));
}

export function analyzeTrack(
  points: readonly TrackPoint[],
  { edits = NO_EDITS }: AnalysisOptions = {},
): DayAnalysis {
  const accuratePoints = points.filter(({ accuracyM }) => (accuracyM ?? 0) <= 30);
  const segments = groups(accuratePoints, (point) => point.segmentIndex).map(([, group]) => group);
  const steps = segments.flatMap(getSteps);
  const runs = findRuns(steps);
  const stride = Math.ceil(accuratePoints.length / 120);
  return {
    distanceM: Math.round(sum(steps, (step) => step.distanceM)),
    verticalM: Math.round(sum(steps, (step) => Math.max(0, step.dropM))),
    movingSec: Math.round(sum(steps, (step) => step.endT - step.startT) / MS_PER_SECOND),
    maxSpeedKmh: max(runs, (run) => run.maxSpeedKmh) ?? 0,
    runCount: runs.length,
    lapCount: runs.length,
    runDistanceM: sum(runs, (run) => run.distanceM),
    runVerticalM: sum(runs, (run) => run.verticalM),
    runs,
    laps: runs.map(({ index }) => ({ index, lift: null })),
    intervals: runs.map(({ startT, endT }) => ({ kind: 'run', startT, endT })),
    exclusions: [],
    edits,
    thumbnail: segments
      .map((segment) => segment.filter((_, index) => index % stride === 0).map(toCoordinate))
      .filter((line) => line.length > 1),
  };
}
