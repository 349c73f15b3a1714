import { ApiError, ServerUnreachableError } from './requestErrors';

/** SQLite, Android and iOS wordings. The native modules give no error code. */
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export type ErrorCause =
  'offline' | 'unauthorized' | 'rateLimited' | 'server' | 'notFound' | 'storageFull' | 'unknown';

/** Reduces an error to a cause that can be explained to the user. */
export function getErrorCause(error: unknown): ErrorCause {
  if (error instanceof ServerUnreachableError) {
    return 'offline';
  }
  if (error instanceof ApiError) {
    return getStatusCause(error.status);
  }
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : 'unknown';
}

function getStatusCause(status: number): ErrorCause {
  if (status === 401) {
    return 'unauthorized';
  }
  if (status === 404) {
    return 'notFound';
  }
  if (status === 429) {
    return 'rateLimited';
  }
  return status >= 500 ? 'server' : 'unknown';
}
