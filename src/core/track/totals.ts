import { toRoundedKmh } from './passes/speed';
import { getLastSample, getSample } from './samples';
import { isExclusionReason, type Section } from './sections/section';
import type { DayTotals } from './types';

/** A run that starts this far above the end of the last one follows an unrecorded lift ride. */
const MIN_UNRECORDED_CLIMB_M = 20;

/** The sums over the sections so far. */
export interface RunningTotals extends Omit<DayTotals, 'maxSpeedKmh'> {
  runMaxSpeedMs: number;
  traverseMaxSpeedMs: number;
  /** Where the last run ended; null once a lift ride or a drive has ended its lap. */
  lapEndAltM: number | null;
}

export const ZERO_TOTALS: RunningTotals = {
  distanceM: 0,
  verticalM: 0,
  movingSec: 0,
  runCount: 0,
  lapCount: 0,
  runDistanceM: 0,
  runVerticalM: 0,
  runMaxSpeedMs: 0,
  traverseMaxSpeedMs: 0,
  lapEndAltM: null,
};

function addRun(totals: RunningTotals, run: Section): RunningTotals {
  const startsLap =
    totals.lapEndAltM === null ||
    getSample(run.samples, 0).altM - totals.lapEndAltM >= MIN_UNRECORDED_CLIMB_M;
  return {
    ...totals,
    runCount: totals.runCount + 1,
    lapCount: totals.lapCount + (startsLap ? 1 : 0),
    // Rounded first, so that the listed runs add up to these sums.
    runDistanceM: totals.runDistanceM + Math.round(run.distanceM),
    runVerticalM: totals.runVerticalM + Math.round(run.verticalM),
    runMaxSpeedMs: Math.max(totals.runMaxSpeedMs, run.maxSpeedMs),
    lapEndAltM: getLastSample(run.samples).altM,
  };
}

export function addSection(totals: RunningTotals, section: Section): RunningTotals {
  if (section.kind === 'userExcluded') return totals;
  if (isExclusionReason(section.kind)) return { ...totals, lapEndAltM: null };
  const sums = {
    ...totals,
    distanceM: totals.distanceM + section.distanceM,
    verticalM: totals.verticalM + section.verticalM,
    movingSec: totals.movingSec + section.movingSec,
  };
  if (section.kind === 'run') return addRun(sums, section);
  if (section.kind === 'lift') return { ...sums, lapEndAltM: null };
  return { ...sums, traverseMaxSpeedMs: Math.max(sums.traverseMaxSpeedMs, section.maxSpeedMs) };
}

export function toDayTotals(totals: RunningTotals): DayTotals {
  const { runCount, lapCount, runDistanceM, runVerticalM } = totals;
  return {
    // Rounding each run must not raise the runs' sum above the day's.
    distanceM: Math.max(Math.round(totals.distanceM), runDistanceM),
    verticalM: Math.max(Math.round(totals.verticalM), runVerticalM),
    movingSec: Math.round(totals.movingSec),
    maxSpeedKmh: toRoundedKmh(runCount > 0 ? totals.runMaxSpeedMs : totals.traverseMaxSpeedMs),
    runCount,
    lapCount,
    runDistanceM,
    runVerticalM,
  };
}
