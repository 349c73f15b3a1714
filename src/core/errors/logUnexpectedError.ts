import { isRequestError } from './requestErrors';

/** For a background request: a request error is expected, and the cached data stays in use. */
export function logUnexpectedError(error: unknown): void {
  if (!isRequestError(error)) {
    console.error(error);
  }
}
