import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount, useAppState } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { Banner } from '@ui/components/Banner';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { activeDayStore, syncStore } = useAccount();
  const signOut = useStore(useAppState().sessionStore, (state) => state.signOut);
  const hasActiveDay = useStore(activeDayStore, ({ activeDay }) => activeDay !== null);
  const hasUnsyncedRecords = useStore(syncStore, ({ unsyncedCount }) => unsyncedCount > 0);
  return (
    <ConfirmDialog
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      confirmLabel={t('profile.signOut.button')}
      isDestructive={hasActiveDay || hasUnsyncedRecords}
      onConfirm={signOut}
      onClose={onClose}
    >
      {hasActiveDay && <Banner tone="warning" message={t('profile.signOut.activeDay')} />}
      {hasUnsyncedRecords && <Banner tone="warning" message={t('profile.signOut.unsynced')} />}
    </ConfirmDialog>
  );
}
