import { PointLimitError } from '@core/day/activeDay';
import { getErrorCause } from '@core/errors/errorCause';
import { MS_PER_MINUTE } from '@core/time/constants';

export const FIX_TIMEOUT_MS = MS_PER_MINUTE;

export type SignalProblem = 'noSignal' | 'weakSignal';
export type StorageProblem = 'storageFull' | 'pointLimit' | 'writeFailed';

export interface FixTimes {
  lastFixAt: number;
  /** The start of the feed until a fix has an acceptable accuracy. */
  lastUsableFixAt: number;
}

export function getSignalProblem(fixTimes: FixTimes, now: number): SignalProblem | null {
  if (now - fixTimes.lastUsableFixAt < FIX_TIMEOUT_MS) {
    return null;
  }
  return now - fixTimes.lastFixAt < FIX_TIMEOUT_MS ? 'weakSignal' : 'noSignal';
}

export function getStorageProblem(error: unknown): StorageProblem {
  if (error instanceof PointLimitError) {
    return 'pointLimit';
  }
  return getErrorCause(error) === 'storageFull' ? 'storageFull' : 'writeFailed';
}
