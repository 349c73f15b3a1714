import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@data/accountContext';
import type { AccountData } from '@state/accountData';

export type SelectedAreaStore = StoreApi<object>;

export async function loadSelectedAreaStore(
  _context: AccountContext,
  _data: AccountData,
): Promise<SelectedAreaStore> {
  return createStore(() => ({}));
}
