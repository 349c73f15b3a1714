import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@data/accountContext';
import type { AccountData } from '@state/accountData';

export type HealthStore = StoreApi<object>;

export async function loadHealthStore(
  _context: AccountContext,
  _data: AccountData,
): Promise<HealthStore> {
  return createStore(() => ({}));
}
