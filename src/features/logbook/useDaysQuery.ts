import { useCallback, useEffect } from 'react';

import { useAccount } from '@features/common/appContext';
import { useAsyncData, type AsyncData } from '@features/common/useAsyncData';
import type { DaysState } from '@state/daysStore';

/** Runs `query`, which must be memoized, and again whenever a day changes. */
export function useDaysQuery<Data>(query: (state: DaysState) => Promise<Data>): AsyncData<Data> {
  const { daysStore } = useAccount();
  const result = useAsyncData(useCallback(() => query(daysStore.getState()), [daysStore, query]));
  const { reload } = result;
  useEffect(() => daysStore.subscribe(reload), [daysStore, reload]);
  return result;
}
