import { ApiError, ServerUnreachableError } from '@core/errors/requestErrors';

const OUTAGE_STATUSES = new Set([401, 408, 429, 503]);

/** The next request would fail in the same way, whichever record it carries. */
export function isOutage(error: unknown): boolean {
  return (
    error instanceof ServerUnreachableError ||
    (error instanceof ApiError && OUTAGE_STATUSES.has(error.status))
  );
}

/** The error code if repeating the same request cannot succeed. */
export function getRefusalCode(error: unknown): string | undefined {
  return error instanceof ApiError && error.status < 500 && !isOutage(error)
    ? error.code
    : undefined;
}
