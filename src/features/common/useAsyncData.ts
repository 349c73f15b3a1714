import { useCallback, useEffect, useState } from 'react';

import { useServices } from './appContext';

type LoadState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'success'; data: Data }
  | { status: 'error'; data?: undefined; error: unknown };

export type AsyncData<Data> = LoadState<Data> & { reload: () => void };

/**
 * Calls `load`, which must be memoized, and again when it changes. A failed load is retried when
 * the network returns. `reload` keeps the current data until the new data arrives.
 */
export function useAsyncData<Data>(load: () => Promise<Data>): AsyncData<Data> {
  const { network } = useServices();
  const [result, setResult] = useState<{ load: typeof load; state: LoadState<Data> } | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const state: LoadState<Data> = result?.load === load ? result.state : { status: 'loading' };

  const reload = useCallback(() => {
    setResult((current) => (current?.state.status === 'error' ? null : current));
    setReloadCount((count) => count + 1);
  }, []);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setResult({ load, state: { status: 'success', data } }),
      (error: unknown) => isCurrent && setResult({ load, state: { status: 'error', error } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  useEffect(() => {
    if (state.status === 'error') {
      return network.subscribe((isOnline) => isOnline && reload());
    }
  }, [state.status, network, reload]);

  return { ...state, reload };
}
