import { router } from 'expo-router';

import { useAccount } from '@features/common/appContext';

/** The returned function runs `action` at once for a Pro user, else after a purchase on the Paywall. */
export function useProGate(): (action: () => void) => void {
  const { entitlementStore } = useAccount();
  return (action) => {
    const { isPro, setDeferredAction } = entitlementStore.getState();
    if (isPro) {
      action();
    } else {
      setDeferredAction(action);
      router.navigate('/paywall');
    }
  };
}
