import createClient, { type Client } from 'openapi-fetch';

import { ApiError, ServerUnreachableError } from '@core/errors/requestErrors';
import type { Services } from '@services/services';

import type { components, paths } from './schema.generated';
import type { ServerClock } from './serverClock';

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

export const SERVER_TIME_HEADER = 'X-Server-Time';
const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 180_000;
const TRANSFER_URL_PATTERN = /\/(track|features)(\?|$)/;

export interface ApiCredentials {
  getToken(): Promise<string | null>;
  /** Called for a 401 from our server, never for one from a proxy. */
  onUnauthorized?(): void;
}

export function createApiClient(
  { apiUrl, network }: Pick<Services, 'apiUrl' | 'network'>,
  serverClock: ServerClock,
  credentials?: ApiCredentials,
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = await credentials?.getToken();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    const timeoutMs = TRANSFER_URL_PATTERN.test(request.url)
      ? TRANSFER_TIMEOUT_MS
      : REQUEST_TIMEOUT_MS;
    const response = await network.fetch(request, { signal: AbortSignal.timeout(timeoutMs) });

    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime === null) {
      throw new Error(`Response with status=${response.status} lacks ${SERVER_TIME_HEADER}`);
    }
    serverClock.synchronize(Number(serverTime));
    if (response.status === 401) {
      credentials?.onUnauthorized?.();
    }
    return response;
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

interface ApiResult {
  response: Response;
  data?: unknown;
  error?: ApiSchemas['ErrorResponse'];
}

/** Returns the response body, or throws `ApiError` or `ServerUnreachableError`. */
export async function unwrapResponse<Result extends ApiResult>(
  pendingResult: Promise<Result>,
): Promise<Extract<Result, { error?: never }>['data']> {
  const result = await pendingResult.catch((cause: unknown) => {
    throw new ServerUnreachableError(cause);
  });
  if (result.error !== undefined) {
    throw new ApiError(result.response.status, result.error.code, result.error.message);
  }
  return result.data;
}
