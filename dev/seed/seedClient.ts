import createClient from 'openapi-fetch';

import type { ApiClient } from '@data/api/client';
import type { paths } from '@data/api/schema.generated';

export function createSeedClient(apiUrl: string, token: string): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, headers: { Authorization: `Bearer ${token}` } });
}
