import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@features/common/appContext';
import { Dialog } from '@features/common/dialogs/Dialog';
import { useAction } from '@features/common/useAction';
import { Button } from '@ui/components/Button';

import { EmailInvitationDialog } from './EmailInvitationDialog';
import { useShareInvitation } from './useShareInvitation';

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { friendsStore } = useAccount();
  const shareInvitation = useShareInvitation();
  const [isEmailSelected, setIsEmailSelected] = useState(false);
  const shareLink = useAction(async () => {
    const invitation = await friendsStore.getState().createInvitation();
    onClose();
    await shareInvitation(invitation);
  });

  if (isEmailSelected) {
    return <EmailInvitationDialog onClose={onClose} />;
  }
  return (
    <Dialog
      icon="account-plus-outline"
      title={t('friends.invitation.title')}
      message={`${t('friends.privacy')} ${t('friends.invitation.validity')}`}
      onClose={onClose}
    >
      <Button
        label={t('friends.invitation.shareLink')}
        icon="share-variant-outline"
        size="primary"
        isLoading={shareLink.isPending}
        onPress={shareLink.run}
      />
      <Button
        label={t('friends.invitation.byEmail')}
        icon="email-outline"
        variant="outlined"
        size="primary"
        disabled={shareLink.isPending}
        onPress={() => setIsEmailSelected(true)}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
