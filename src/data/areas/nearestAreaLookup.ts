import type { AreaSearchResult } from '@core/area/types';
import type { LatLon } from '@core/geo/types';

import type { AreaCatalog } from './areaCatalog';

type ResultListener = (result: AreaSearchResult) => void | Promise<void>;

/** Runs one lookup at a time: a new one discards the result of the previous one. */
interface NearestAreaLookup {
  /** After a result from the cache, `onResult` is called again when the server answers. */
  startRequest(position: LatLon, onResult: ResultListener): Promise<void>;
  cancelRequest(): void;
  /** Repeats the last lookup unless the server has answered it or it was canceled. */
  retryRequest(): Promise<void>;
}

export function createNearestAreaLookup(
  areaCatalog: AreaCatalog,
  signal: AbortSignal,
): NearestAreaLookup {
  let pendingRequest: { position: LatLon; onResult: ResultListener } | null = null;

  async function startRequest(position: LatLon, onResult: ResultListener): Promise<void> {
    const request = { position, onResult };
    pendingRequest = request;

    async function deliverResult(result: AreaSearchResult): Promise<void> {
      if (pendingRequest === request && !signal.aborted) {
        pendingRequest = result.isFromCache ? request : null;
        await onResult(result);
      }
    }

    await deliverResult(await areaCatalog.findNearestAreas(position, deliverResult));
  }

  return {
    startRequest,
    cancelRequest() {
      pendingRequest = null;
    },
    async retryRequest() {
      if (pendingRequest) {
        await startRequest(pendingRequest.position, pendingRequest.onResult);
      }
    },
  };
}
