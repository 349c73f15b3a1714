import { MS_PER_MINUTE, MS_PER_SECOND } from '@core/time/constants';

const INITIAL_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_DELAY_MS = 5 * MS_PER_MINUTE;
/** Spreads the retries of many phones after a server outage. */
const JITTER_RATIO = 0.25;

export interface RetryTimer {
  /** Each call doubles the delay. */
  scheduleRetry(): void;
  /** Cancels the scheduled retry and restores the initial delay. */
  resetBackoff(): void;
}

export function createRetryTimer(retry: () => void, signal: AbortSignal): RetryTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timeoutId));

  return {
    scheduleRetry() {
      clearTimeout(timeoutId);
      if (!signal.aborted) {
        timeoutId = setTimeout(retry, delayMs * (1 - JITTER_RATIO * Math.random()));
        delayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
      }
    },
    resetBackoff() {
      clearTimeout(timeoutId);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
