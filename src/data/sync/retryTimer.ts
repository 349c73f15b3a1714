import { MS_PER_MINUTE, MS_PER_SECOND } from '@core/time/constants';

const INITIAL_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_DELAY_MS = 5 * MS_PER_MINUTE;
/** Spreads the retries of many phones after a server outage. */
const JITTER_RATIO = 0.25;

export interface RetryTimer {
  /** Keeps a retry that is already scheduled. Each retry doubles the delay. */
  scheduleRetry(): void;
  /** Cancels the scheduled retry and restores the initial delay. */
  resetBackoff(): void;
}

export function createRetryTimer(retry: () => void, signal: AbortSignal): RetryTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function clearRetry(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function runRetry(): void {
    clearRetry();
    retry();
  }

  signal.addEventListener('abort', clearRetry);

  return {
    scheduleRetry() {
      if (timeoutId === undefined && !signal.aborted) {
        timeoutId = setTimeout(runRetry, delayMs * (1 - JITTER_RATIO * Math.random()));
        delayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
      }
    },
    resetBackoff() {
      clearRetry();
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
