import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { navigateBack } from '@features/common/navigateBack';
import { useShowToast } from '@ui/components/Toast';

/**
 * Closes the paywall and runs `deferredAction` once `isPro` is true, whether a purchase, a restore,
 * an approved payment or another device caused it.
 */
export function useCloseWhenPro(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { isPro, deferredAction, setDeferredAction } = useStore(useAccount().entitlementStore);
  const isFocused = useIsFocused();

  const closePaywall = useEffectEvent(() => {
    showToast(t('paywall.active'));
    navigateBack();
    deferredAction?.();
  });
  useEffect(() => {
    if (isPro && isFocused) {
      closePaywall();
    }
  }, [isPro, isFocused]);

  useEffect(() => () => setDeferredAction(null), [setDeferredAction]);
}
