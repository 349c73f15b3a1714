import { ApiError, ServerUnreachableError } from '@core/errors/requestErrors';
import type { PackFailure } from '@core/offlinePack/types';

const RETRY_DELAYS_MS = [1000, 3000, 9000];

export class FileRequestError extends Error {
  constructor(
    status: number,
    readonly retryAfterMs = 0,
  ) {
    super(`The file request failed with status=${status}`);
    this.name = 'FileRequestError';
  }
}

/** Requests throw typed errors, so any other error is from the file store or the database. */
export function classifyFailure(error: unknown): PackFailure {
  if (error instanceof ServerUnreachableError) {
    return 'noConnection';
  }
  return error instanceof ApiError || error instanceof FileRequestError ? 'server' : 'storage';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The download was aborted');
  }
}

/** Resolves early when `signal` aborts. */
export function waitForTimeout(timeoutMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }

    const timer = setTimeout(finishWaiting, timeoutMs);
    signal.addEventListener('abort', finishWaiting);
  });
}

export async function retryRequest<Result>(
  sendRequest: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (signal.aborted || classifyFailure(error) === 'storage') {
        throw error;
      }
      const retryAfterMs = error instanceof FileRequestError ? error.retryAfterMs : 0;
      await waitForTimeout(Math.max(delayMs, retryAfterMs), signal);
      throwIfAborted(signal);
    }
  }
  return sendRequest();
}
