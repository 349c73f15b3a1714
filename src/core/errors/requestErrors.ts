/** Our server refused the request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(`status=${status}, code=${code}: ${message}`);
    this.name = 'ApiError';
  }
}

/** No reply from our server: no connection, a timeout, a captive portal or a proxy error. */
export class ServerUnreachableError extends Error {
  constructor(cause: unknown) {
    super('The server is unreachable', { cause });
    this.name = 'ServerUnreachableError';
  }
}

export function isRequestError(error: unknown): error is ApiError | ServerUnreachableError {
  return error instanceof ApiError || error instanceof ServerUnreachableError;
}

/** Rethrows any other error. */
export function ignoreRequestError(error: unknown): null {
  if (!isRequestError(error)) {
    throw error;
  }
  return null;
}
