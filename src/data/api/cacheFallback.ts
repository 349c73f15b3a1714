import { isRequestError } from '@core/errors/requestErrors';

export const CACHE_FALLBACK_TIMEOUT_MS = 2500;

interface CacheFallback<Result> {
  fallback: Result;
  /** Null awaits a slow request, for a `fallback` that has nothing to show. */
  timeoutMs: number | null;
}

/** Resolves to `fallback` if `request` fails or is slow. A slow request continues in the background. */
export async function resolveWithFallback<Result>(
  request: Promise<Result>,
  { fallback, timeoutMs }: CacheFallback<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Result>((resolve) => {
    if (timeoutMs !== null) {
      timer = setTimeout(() => resolve(fallback), timeoutMs);
    }
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    if (isRequestError(error)) {
      return fallback;
    }
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
