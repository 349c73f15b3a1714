import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@data/accountContext';
import type { AccountData } from '@state/accountData';

export type FollowedRouteStore = StoreApi<object>;

export async function loadFollowedRouteStore(
  _context: AccountContext,
  _data: AccountData,
): Promise<FollowedRouteStore> {
  return createStore(() => ({}));
}
