import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';

export function useIsPro(): boolean {
  return useStore(useAccount().entitlementStore, (state) => state.isPro);
}
