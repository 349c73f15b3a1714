import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@data/accountContext';
import type { AccountData } from '@state/accountData';

export type FriendsStore = StoreApi<object>;

export async function loadFriendsStore(
  _context: AccountContext,
  _data: AccountData,
): Promise<FriendsStore> {
  return createStore(() => ({}));
}
