import { greatest } from 'd3-array';

import type { DaySummary, SkiDay } from '@core/day/types';

const DAY_METRICS = ['verticalM', 'distanceM', 'runCount'] as const;
const RUN_METRICS = ['maxSpeedKmh', 'verticalM', 'distanceM'] as const;

export type DayMetric = (typeof DAY_METRICS)[number];
export type RunMetric = (typeof RUN_METRICS)[number];

export interface DayRecord {
  metric: DayMetric;
  value: number;
  day: DaySummary;
}

export interface RunRecord {
  metric: RunMetric;
  value: number;
  dayId: string;
  runIndex: number;
  startedAt: number;
}

/** The earliest of equal values wins, and a value of 0 is no record. */
function selectRecord<Candidate extends { startedAt: number }>(
  candidates: readonly Candidate[],
  getValue: (candidate: Candidate) => number,
): Candidate | undefined {
  const best = greatest(
    candidates,
    (first, second) => getValue(first) - getValue(second) || second.startedAt - first.startedAt,
  );
  return best && getValue(best) > 0 ? best : undefined;
}

/** The day with the most vertical. */
export function findBestDay(days: readonly DaySummary[]): DaySummary | undefined {
  return selectRecord(days, (day) => day.verticalM);
}

export function findDayRecords(days: readonly DaySummary[]): DayRecord[] {
  return DAY_METRICS.flatMap((metric) => {
    const day = selectRecord(days, (candidate) => candidate[metric]);
    return day ? [{ metric, value: day[metric], day }] : [];
  });
}

/** The candidates of one day for `findRunRecords`. */
export function findBestRuns({ id, analysis }: SkiDay): RunRecord[] {
  return findRunRecords(
    analysis.runs.flatMap((run) =>
      RUN_METRICS.map((metric) => ({
        metric,
        dayId: id,
        runIndex: run.index,
        value: run[metric],
        startedAt: run.startT,
      })),
    ),
  );
}

export function findRunRecords(candidates: readonly RunRecord[]): RunRecord[] {
  return RUN_METRICS.flatMap((metric) => {
    const metricCandidates = candidates.filter((candidate) => candidate.metric === metric);
    return selectRecord(metricCandidates, ({ value }) => value) ?? [];
  });
}
