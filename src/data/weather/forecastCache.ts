import { ApiError } from '@core/errors/requestErrors';
import { MS_PER_HOUR } from '@core/time/constants';
import type { Forecast, ForecastState } from '@core/weather/types';
import type { AccountContext } from '@data/accountContext';
import { CACHE_FALLBACK_TIMEOUT_MS, resolveWithFallback } from '@data/api/cacheFallback';
import { unwrapResponse } from '@data/api/client';
import { createRequestDeduplicator } from '@data/api/requestDeduplicator';

const CACHE_LIFETIME_MS = MS_PER_HOUR;

interface CacheEntry {
  /** When the server obtained the forecast, on the device's clock. */
  fetchedAt: number;
  /** Null when the area has no forecast data. */
  forecast: Forecast | null;
}

export interface ForecastCache {
  /** Sends no request. Returns null when nothing is cached. */
  getCachedForecast(areaId: string): Promise<ForecastState | null>;
  /** Sends a request if the cache has expired, and falls back on it if that is slow or fails. */
  getForecast(areaId: string): Promise<ForecastState>;
}

export function createForecastCache({ api, serverClock, services }: AccountContext): ForecastCache {
  const { clock, database, network } = services;
  const deduplicateRequest = createRequestDeduplicator<ForecastState>();

  function isExpired({ fetchedAt }: CacheEntry): boolean {
    // A negative age means that the clock was set back.
    return Math.abs(clock.getTime() - fetchedAt) >= CACHE_LIFETIME_MS;
  }

  function createState(entry: CacheEntry): ForecastState {
    if (entry.forecast === null) {
      return { status: 'unavailableForArea' };
    }
    return {
      status: isExpired(entry) || !network.isOnline() ? 'cached' : 'fresh',
      forecast: entry.forecast,
      ageMs: Math.max(0, clock.getTime() - entry.fetchedAt),
    };
  }

  async function readEntry(areaId: string): Promise<CacheEntry | null> {
    const [row] = await database.queryRows<{ fetchedAt: number; json: string }>(
      'SELECT fetched_at AS fetchedAt, json FROM forecasts WHERE area_id = ?',
      [areaId],
    );
    return row ? { fetchedAt: row.fetchedAt, forecast: JSON.parse(row.json) } : null;
  }

  async function fetchEntry(areaId: string): Promise<CacheEntry> {
    try {
      const { fetchedAt, ...forecast } = await unwrapResponse(
        api.GET('/areas/{area_id}/forecast', { params: { path: { area_id: areaId } } }),
      );
      const ageMs = serverClock.getTime() - fetchedAt;
      return { fetchedAt: clock.getTime() - ageMs, forecast };
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) {
        return { fetchedAt: clock.getTime(), forecast: null };
      }
      throw error;
    }
  }

  async function refreshForecast(areaId: string): Promise<ForecastState> {
    const entry = await fetchEntry(areaId);
    // A full disk must not hide the forecast.
    await database
      .execute('REPLACE INTO forecasts (area_id, fetched_at, json) VALUES (?, ?, ?)', [
        areaId,
        entry.fetchedAt,
        JSON.stringify(entry.forecast),
      ])
      .catch(console.error);
    return createState(entry);
  }

  return {
    async getCachedForecast(areaId) {
      const entry = await readEntry(areaId);
      return entry && createState(entry);
    },

    async getForecast(areaId) {
      const entry = await readEntry(areaId);
      if (entry && !isExpired(entry)) {
        return createState(entry);
      }
      const request = deduplicateRequest(areaId, () => refreshForecast(areaId));
      return resolveWithFallback(request, {
        fallback: entry ? createState(entry) : { status: 'unavailableOffline' },
        timeoutMs: entry ? CACHE_FALLBACK_TIMEOUT_MS : null,
      });
    },
  };
}
