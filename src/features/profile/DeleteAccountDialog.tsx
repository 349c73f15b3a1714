import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppState } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { Dialog } from '@features/common/dialogs/Dialog';
import { useIsOnline } from '@features/common/useIsOnline';
import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const deleteAccount = useStore(useAppState().sessionStore, (state) => state.deleteAccount);

  if (!useIsOnline()) {
    return (
      <Dialog
        icon="cloud-off-outline"
        title={t('errors.offlineTitle')}
        message={t('profile.deleteAccount.offline')}
        onClose={onClose}
      >
        <Button label={t('common.close')} size="primary" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('profile.deleteAccount.title')}
      message={t('profile.deleteAccount.message')}
      confirmLabel={t('profile.deleteAccount.confirm')}
      isDestructive
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      <Banner tone="warning" message={t('profile.deleteAccount.subscription')} />
    </ConfirmDialog>
  );
}
