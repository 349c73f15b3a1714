import { ServerUnreachableError } from '@core/errors/requestErrors';

import { CACHE_FALLBACK_TIMEOUT_MS, resolveWithFallback } from './cacheFallback';

const CACHE = { fallback: 'cache', timeoutMs: CACHE_FALLBACK_TIMEOUT_MS };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [CACHE_FALLBACK_TIMEOUT_MS, 'cache'],
  [null, 'server'],
])('a slow request with timeoutMs=%s resolves from the %s', async (timeoutMs, expected) => {
  const request = new Promise((resolve) => {
    setTimeout(() => resolve('server'), 2 * CACHE_FALLBACK_TIMEOUT_MS);
  });

  const result = resolveWithFallback(request, { ...CACHE, timeoutMs });
  await jest.runAllTimersAsync();

  expect(await result).toBe(expected);
});

test('a request error resolves from the cache', async () => {
  const request = Promise.reject(new ServerUnreachableError(null));

  expect(await resolveWithFallback(request, CACHE)).toBe('cache');
});

test('any other error is rethrown', async () => {
  await expect(resolveWithFallback(Promise.reject(new TypeError()), CACHE)).rejects.toThrow(
    TypeError,
  );
});
