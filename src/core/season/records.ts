import { greatest } from 'd3-array';

import type { DaySummary, SkiDay } from '@core/day/types';

const DAY_METRICS = ['verticalM', 'distanceM', 'runCount'] as const;
const RUN_METRICS = ['maxSpeedKmh', 'verticalM', 'distanceM'] as const;

export type DayMetric = (typeof DAY_METRICS)[number];
export type RunMetric = (typeof RUN_METRICS)[number];

interface RecordCandidate {
  value: number;
  startedAt: number;
}

export interface DayRecord extends RecordCandidate {
  metric: DayMetric;
  day: DaySummary;
}

export interface RunRecord extends RecordCandidate {
  metric: RunMetric;
  dayId: string;
  runIndex: number;
}

/** The earliest of equal values wins, and a value of 0 is no record. */
function selectRecord<Candidate extends RecordCandidate>(
  candidates: readonly Candidate[],
): Candidate | undefined {
  return greatest(
    candidates.filter(({ value }) => value > 0),
    (first, second) => first.value - second.value || second.startedAt - first.startedAt,
  );
}

function findDayRecord(days: readonly DaySummary[], metric: DayMetric): DayRecord | undefined {
  return selectRecord(
    days.map((day) => ({ metric, day, value: day[metric], startedAt: day.startedAt })),
  );
}

/** The day with the most vertical. */
export function findBestDay(days: readonly DaySummary[]): DaySummary | undefined {
  return findDayRecord(days, 'verticalM')?.day;
}

export function findDayRecords(days: readonly DaySummary[]): DayRecord[] {
  return DAY_METRICS.flatMap((metric) => findDayRecord(days, metric) ?? []);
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
  return RUN_METRICS.flatMap(
    (metric) => selectRecord(candidates.filter((candidate) => candidate.metric === metric)) ?? [],
  );
}
