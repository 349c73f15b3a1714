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
  const search = useAsyncData(
    useCallback(
      () => areaCatalog.searchAreas(debouncedQuery, position),
      [areaCatalog, debouncedQuery, position],
    ),
  );
  const { data, reload } = search;
  const [previousResult, setPreviousResult] = useState(data);
  if (data && data !== previousResult) {
    setPreviousResult(data);
  }

  useEffect(() => network.subscribe((isOnline) => isOnline && reload()), [network, reload]);

  return search.status === 'loading' && previousResult?.matches.length
    ? { status: 'success', data: previousResult, reload }
    : search;
}
