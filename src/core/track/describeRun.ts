import type { AreaIndex } from './matching/areaIndex';
import { matchPistes } from './matching/matchPistes';
import { toRoundedKmh } from './passes/speed';
import type { Section } from './sections/section';
import type { RunningTotals } from './totals';
import type { Run } from './types';

/** `section` must be the last run that was added to `totals`. */
export function describeRun(section: Section, totals: RunningTotals, area: AreaIndex): Run {
  const avgSpeedMs = section.movingSec > 0 ? section.distanceM / section.movingSec : 0;
  return {
    index: totals.runCount - 1,
    lapIndex: totals.lapCount - 1,
    startT: section.startT,
    endT: section.endT,
    distanceM: Math.round(section.distanceM),
    verticalM: Math.round(section.verticalM),
    // Position noise adds distance but not receiver speed, which could invert the two speeds.
    avgSpeedKmh: toRoundedKmh(Math.min(avgSpeedMs, section.maxSpeedMs)),
    maxSpeedKmh: toRoundedKmh(section.maxSpeedMs),
    pistes: matchPistes(section.samples, area.pistes),
  };
}
