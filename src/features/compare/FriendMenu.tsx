import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skier } from '@core/friends/types';
import { useAccount } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { MenuDialog } from '@features/common/dialogs/MenuDialog';
import { IconButton } from '@ui/components/IconButton';
import { useShowToast } from '@ui/components/Toast';
import { spacing } from '@ui/tokens';

export function FriendMenu({ friend }: { friend: Skier }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { friendsStore } = useAccount();
  const [openDialog, setOpenDialog] = useState<'menu' | 'confirmRemoval' | null>(null);

  async function removeFriend(): Promise<void> {
    await friendsStore.getState().removeFriend(friend.id);
    showToast(t('compare.removed', { name: friend.displayName }));
    router.dismissTo('/friends');
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.more')}
        onPress={() => setOpenDialog('menu')}
        style={{ marginLeft: -spacing.md }}
      />
      {openDialog === 'menu' && (
        <MenuDialog
          title={friend.displayName}
          items={[
            {
              icon: 'account-remove-outline',
              label: t('compare.remove'),
              isDestructive: true,
              onPress: () => setOpenDialog('confirmRemoval'),
            },
          ]}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'confirmRemoval' && (
        <ConfirmDialog
          isDestructive
          title={t('compare.removeTitle', { name: friend.displayName })}
          message={t('compare.removeMessage')}
          confirmLabel={t('compare.remove')}
          onConfirm={removeFriend}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
