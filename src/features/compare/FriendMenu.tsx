import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skier } from '@core/friends/types';
import { useAccount } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { MenuButton } from '@features/common/MenuButton';
import { useShowToast } from '@ui/components/Toast';
import { spacing } from '@ui/tokens';

export function FriendMenu({ friend }: { friend: Skier }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { friendsStore } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeFriend(): Promise<void> {
    await friendsStore.getState().removeFriend(friend.id);
    showToast(t('compare.removed', { name: friend.displayName }));
    router.dismissTo('/friends');
  }

  return (
    <>
      <MenuButton
        style={{ marginLeft: -spacing.md }}
        title={friend.displayName}
        items={[
          {
            icon: 'account-remove-outline',
            label: t('compare.remove'),
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('compare.removeTitle', { name: friend.displayName })}
          message={t('compare.removeMessage')}
          confirmLabel={t('compare.remove')}
          onConfirm={removeFriend}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
