import { sort, sum } from 'd3-array';

import type { LiftType, MapFeatureProperties } from '@core/area/types';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
} from '@core/time/constants';
import { getLocalDate } from '@core/time/localDate';
import type { Run } from '@core/track/types';

export interface Pace {
  /** Average speed on pistes, including short stops. */
  speedMs: number;
  /** False for the default pace. */
  isPersonal: boolean;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface DepartureRequest {
  durationSec: number;
  /** Local time on the date of `nowT`. */
  arrivalTime: TimeOfDay;
  nowT: number;
  utcOffsetMin: number;
}

export interface Departure {
  /** The last whole minute at which the skier can leave. */
  departureT: number;
  /** Zero when `isLate`. */
  timeUntilDepartureSec: number;
  isLate: boolean;
  /** The arrival time of a skier who leaves at `nowT`. */
  earliestArrivalT: number;
}

export const DEFAULT_PACE: Pace = { speedMs: 4.5, isPersonal: false };
/** `calculatePace` uses this many of the most recent runs. */
export const PACE_RUN_COUNT = 50;
export const LIFT_WAIT_SEC = 120;
export const WALKING_SPEED_MS = 1;

const MIN_PACE_DISTANCE_M = 1000;
const DEFAULT_LIFT_SPEED_MS = 3;
const LIFT_SPEEDS_MS: Record<LiftType, number> = {
  cable_car: 6,
  gondola: 4.5,
  chair_lift: 3,
  mixed_lift: 4,
  drag_lift: 2.5,
  't-bar': 2.5,
  'j-bar': 2.5,
  platter: 2.5,
  rope_tow: 1.3,
  magic_carpet: 0.7,
  funicular: 7,
  railway: 5,
};

/** Returns the ids of the days that contain the runs of the pace. `days` must be newest first. */
export function selectPaceDayIds(days: readonly { id: string; runCount: number }[]): string[] {
  const dayIds = [];
  let runCount = 0;
  for (const day of days) {
    if (runCount >= PACE_RUN_COUNT) {
      break;
    }
    dayIds.push(day.id);
    runCount += day.runCount;
  }
  return dayIds;
}

export function calculatePace(runs: readonly Pick<Run, 'startT' | 'endT' | 'distanceM'>[]): Pace {
  const timedRuns = runs.filter(({ startT, endT }) => endT > startT);
  const recentRuns = sort(timedRuns, ({ startT }) => startT).slice(-PACE_RUN_COUNT);
  const distanceM = sum(recentRuns, (run) => run.distanceM);
  if (distanceM < MIN_PACE_DISTANCE_M) {
    return DEFAULT_PACE;
  }
  const durationSec = sum(recentRuns, ({ startT, endT }) => endT - startT) / MS_PER_SECOND;
  return { speedMs: distanceM / durationSec, isPersonal: true };
}

/** Excludes the wait at a lift. A lift is always ridden whole. */
export function estimateDurationSec(
  { kind, liftType, durationSec }: MapFeatureProperties,
  lengthM: number,
  pace: Pace,
): number {
  if (kind !== 'lift') {
    return lengthM / pace.speedMs;
  }
  if (durationSec !== null && durationSec > 0) {
    return durationSec;
  }
  return lengthM / (liftType === null ? DEFAULT_LIFT_SPEED_MS : LIFT_SPEEDS_MS[liftType]);
}

export function roundUpToMinute(durationSec: number): number {
  return Math.ceil(Math.round(durationSec) / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
}

/** Wraps around midnight. */
export function addMinutes({ hour, minute }: TimeOfDay, offsetMin: number): TimeOfDay {
  const totalMin =
    (hour * MINUTES_PER_HOUR + minute + offsetMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { hour: Math.floor(totalMin / MINUTES_PER_HOUR), minute: totalMin % MINUTES_PER_HOUR };
}

export function calculateDeparture({
  durationSec,
  arrivalTime,
  nowT,
  utcOffsetMin,
}: DepartureRequest): Departure {
  const localDate = new Date(getLocalDate(nowT, utcOffsetMin));
  const arrivalT = localDate.setUTCHours(arrivalTime.hour, arrivalTime.minute - utcOffsetMin);
  const durationMs = roundUpToMinute(durationSec) * MS_PER_SECOND;
  const departureT = arrivalT - durationMs;
  return {
    departureT,
    timeUntilDepartureSec: Math.max(0, departureT - nowT) / MS_PER_SECOND,
    isLate: nowT >= departureT + MS_PER_MINUTE,
    earliestArrivalT: nowT + durationMs,
  };
}
