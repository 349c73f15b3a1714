import { useTranslation } from 'react-i18next';

import { useAccount } from '@features/common/appContext';
import { useShowToast } from '@ui/components/Toast';

/** Returns a function that syncs at the user's request and reports an incomplete pass. */
export function useSyncDays(): () => Promise<void> {
  const { t } = useTranslation();
  const { syncStore } = useAccount();
  const showToast = useShowToast();
  return async () => {
    await syncStore.getState().syncNow();
    if (syncStore.getState().phase === 'failed') {
      showToast(t('logbook.syncFailed'));
    }
  };
}
