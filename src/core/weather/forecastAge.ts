import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';

const AGE_UNITS = [
  { unit: 'days', durationMs: MS_PER_DAY },
  { unit: 'hours', durationMs: MS_PER_HOUR },
  { unit: 'minutes', durationMs: MS_PER_MINUTE },
] as const;

interface RoundedAge {
  unit: (typeof AGE_UNITS)[number]['unit'];
  count: number;
}

/** Rounds to the largest unit that fits in `ageMs`. Returns null below a minute. */
export function roundAge(ageMs: number): RoundedAge | null {
  const match = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return match ? { unit: match.unit, count: Math.round(ageMs / match.durationMs) } : null;
}
