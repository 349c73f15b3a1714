import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';
import { CACHE_FALLBACK_TIMEOUT_MS } from '@data/api/cacheFallback';
import { createTestAccountContext } from '@test/createTestAccountContext';
import { createTestServices } from '@test/createTestServices';
import { buildForecast } from '@test/factories/forecasts';
import { addAreaRoutes } from '@test/server/areaRoutes';
import { InMemoryServer } from '@test/server/inMemoryServer';

import { createForecastCache } from './forecastCache';

const AREA_ID = 'area-1';
const FORECAST = buildForecast();

async function setUpCache({ serverAgeMs = 0 } = {}) {
  const server = new InMemoryServer();
  server.addUser();
  const fetchedAt = server.clock.getTime() - serverAgeMs;
  addAreaRoutes(server).forecasts.set(AREA_ID, { ...FORECAST, fetchedAt });
  const services = createTestServices(server);
  const cache = createForecastCache(await createTestAccountContext(services));
  return { server, cache, clock: services.clock, network: services.network };
}

afterEach(() => jest.useRealTimers());

test('returns a fresh forecast with its age', async () => {
  const ageMs = 12 * MS_PER_MINUTE;
  const { cache } = await setUpCache({ serverAgeMs: ageMs });

  expect(await cache.getForecast(AREA_ID)).toEqual({ status: 'fresh', forecast: FORECAST, ageMs });
});

test.each([
  [59, 1],
  [60, 2],
])('a second call after %i min brings the request count to %i', async (delayMin, expected) => {
  const { server, cache, clock } = await setUpCache();
  await cache.getForecast(AREA_ID);
  clock.advanceTime(delayMin * MS_PER_MINUTE);

  await cache.getForecast(AREA_ID);

  expect(server.requestLines).toHaveLength(expected);
});

test('concurrent calls share one request', async () => {
  const { server, cache } = await setUpCache();

  await Promise.all([cache.getForecast(AREA_ID), cache.getForecast(AREA_ID)]);

  expect(server.requestLines).toHaveLength(1);
});

test.each([10, 120])('shows the cached forecast offline after %i min', async (ageMin) => {
  const ageMs = ageMin * MS_PER_MINUTE;
  const { cache, clock, network } = await setUpCache();
  await cache.getForecast(AREA_ID);
  clock.advanceTime(ageMs);
  network.setOnline(false);

  expect(await cache.getForecast(AREA_ID)).toEqual({ status: 'cached', forecast: FORECAST, ageMs });
});

test('shows the cached forecast when the request is slow', async () => {
  const { server, cache, clock } = await setUpCache();
  await cache.getForecast(AREA_ID);
  clock.advanceTime(2 * MS_PER_HOUR);
  jest.useFakeTimers();
  const heldReply = server.failures.holdNextReply(/forecast/);

  const state = cache.getForecast(AREA_ID);
  await heldReply;
  jest.advanceTimersByTime(CACHE_FALLBACK_TIMEOUT_MS);

  expect(await state).toMatchObject({ status: 'cached', ageMs: 2 * MS_PER_HOUR });
});

test('shows an outdated forecast from the server as cached', async () => {
  const { cache } = await setUpCache({ serverAgeMs: 5 * MS_PER_HOUR });

  expect(await cache.getForecast(AREA_ID)).toMatchObject({
    status: 'cached',
    ageMs: 5 * MS_PER_HOUR,
  });
});

test('reports the right age when the device clock is a year ahead', async () => {
  const { cache, clock } = await setUpCache();
  clock.advanceTime(365 * MS_PER_DAY);

  expect(await cache.getForecast(AREA_ID)).toMatchObject({ status: 'fresh', ageMs: 0 });
});

test('is unavailable offline without a cached forecast', async () => {
  const { cache, network } = await setUpCache();
  network.setOnline(false);

  expect(await cache.getForecast(AREA_ID)).toEqual({ status: 'unavailableOffline' });
});

test('is unavailable for an area without data', async () => {
  const { cache } = await setUpCache();

  expect(await cache.getForecast('area-2')).toEqual({ status: 'unavailableForArea' });
});

test('getCachedForecast returns only what getForecast has stored', async () => {
  const { cache } = await setUpCache();
  expect(await cache.getCachedForecast(AREA_ID)).toBeNull();

  const state = await cache.getForecast(AREA_ID);

  expect(await cache.getCachedForecast(AREA_ID)).toEqual(state);
});
