import { isRequestError } from '@core/errors/requestErrors';

export const CACHE_FALLBACK_TIMEOUT_MS = 2500;

interface CacheFallback<Result> {
  fallback: Result;
  /** When false, a slow request is awaited, because `fallback` has nothing to show. */
  hasCachedData: boolean;
}

/** Resolves to `fallback` if `request` fails or is slow. A slow request continues in the background. */
export async function resolveWithFallback<Result>(
  request: Promise<Result>,
  { fallback, hasCachedData }: CacheFallback<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Result>((resolve) => {
    if (hasCachedData) {
      timer = setTimeout(() => resolve(fallback), CACHE_FALLBACK_TIMEOUT_MS);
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
