import type { SkiDay } from '@core/day/types';
import { SECONDS_PER_HOUR } from '@core/time/constants';

/** Metabolic equivalent of task, in kcal per kilogram and hour. */
const DOWNHILL_SKIING_MET = 6;

export interface Workout {
  dayId: string;
  startedAt: number;
  endedAt: number;
  distanceM: number;
  /** Null without a body weight. */
  energyKcal: number | null;
}

export function createWorkout(
  { id, startedAt, endedAt, analysis }: SkiDay,
  weightKg: number | null,
): Workout {
  const movingHours = analysis.movingSec / SECONDS_PER_HOUR;
  return {
    dayId: id,
    startedAt,
    endedAt,
    distanceM: analysis.distanceM,
    energyKcal: weightKg === null ? null : DOWNHILL_SKIING_MET * weightKg * movingHours,
  };
}
