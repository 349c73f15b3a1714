import { MS_PER_DAY, MS_PER_HOUR } from '@core/time/constants';

/** Whole days, or at least one hour on the last day. */
export function roundRemainingTime(remainingMs: number): { unit: 'day' | 'hour'; count: number } {
  return remainingMs < MS_PER_DAY
    ? { unit: 'hour', count: Math.max(1, Math.round(remainingMs / MS_PER_HOUR)) }
    : { unit: 'day', count: Math.round(remainingMs / MS_PER_DAY) };
}
