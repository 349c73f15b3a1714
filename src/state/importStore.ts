import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@data/accountContext';
import type { AccountData } from '@state/accountData';

export type ImportStore = StoreApi<object>;

export function createImportStore(_context: AccountContext, _data: AccountData): ImportStore {
  return createStore(() => ({}));
}
