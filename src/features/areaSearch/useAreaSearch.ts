import { useCallback, useEffect, useState } from 'react';

import type { AreaSearchResult } from '@core/area/types';
import type { LatLon } from '@core/geo/types';
import { useAccount, useServices } from '@features/common/appContext';
import { useAsyncData, type AsyncData } from '@features/common/useAsyncData';

const DEBOUNCE_DELAY_MS = 250;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Keeps the previous result while the next one loads, so the list does not flicker during typing. */
export function useAreaSearch(query: string, position: LatLon | null): AsyncData<AreaSearchResult> {
  const { areaCatalog } = useAccount();
  const { network } = useServices();
  const debouncedQuery = useDebouncedText(query);
  const [lateResultsByQuery, setLateResultsByQuery] = useState(new Map<string, AreaSearchResult>());
  const search = useAsyncData(
    useCallback(
      () =>
        areaCatalog.searchAreas(debouncedQuery, position, (lateResult) =>
          setLateResultsByQuery((results) => new Map(results).set(debouncedQuery, lateResult)),
        ),
      [areaCatalog, debouncedQuery, position],
    ),
  );
  const { reload } = search;
  const result = lateResultsByQuery.get(debouncedQuery) ?? search.data;
  const [previousResult, setPreviousResult] = useState(result);
  if (result && result !== previousResult) {
    setPreviousResult(result);
  }

  useEffect(() => network.subscribe((isOnline) => isOnline && reload()), [network, reload]);

  const data = result ?? (previousResult?.matches.length ? previousResult : undefined);
  return data && search.status !== 'error' ? { status: 'success', data, reload } : search;
}
