import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { roundRemainingTime } from '@core/friends/expiry';
import { formatInvitationCode } from '@core/friends/invitationCode';
import type { Invitation } from '@core/friends/types';
import { useAccount } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { useAction } from '@features/common/useAction';
import { useCurrentTime } from '@features/common/useCurrentTime';
import { AppText } from '@ui/components/AppText';
import { ListCard } from '@ui/components/Card';
import { IconButton } from '@ui/components/IconButton';
import { Column, Row } from '@ui/components/Layout';
import { SectionLabel } from '@ui/components/SectionLabel';
import { useShowToast } from '@ui/components/Toast';
import { spacing } from '@ui/tokens';

import { InvitationCode } from './InvitationCode';
import { useShareInvitation } from './useShareInvitation';

export function SentInvitations({ invitations }: { invitations: Invitation[] }): ReactNode {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const unexpiredInvitations = invitations.filter(({ expiresAt }) => expiresAt > currentTime);
  if (unexpiredInvitations.length === 0) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.section}>
      <SectionLabel>{t('friends.invitation.pending')}</SectionLabel>
      <ListCard>
        {unexpiredInvitations.map((invitation) => (
          <InvitationRow key={invitation.code} invitation={invitation} currentTime={currentTime} />
        ))}
      </ListCard>
    </Column>
  );
}

interface InvitationRowProps {
  invitation: Invitation;
  currentTime: number;
}

function InvitationRow({ invitation, currentTime }: InvitationRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { friendsStore } = useAccount();
  const share = useAction(useShareInvitation());
  const [isRevokeDialogOpen, setIsRevokeDialogOpen] = useState(false);
  const code = formatInvitationCode(invitation.code);
  const { unit, count } = roundRemainingTime(invitation.expiresAt - currentTime);

  async function revokeInvitation(): Promise<void> {
    const refusal = await friendsStore.getState().revokeInvitation(invitation.code);
    if (refusal === 'used') {
      showToast(t('friends.refusal.used'));
    }
  }

  return (
    <Row style={styles.row}>
      <Column fill>
        <InvitationCode code={invitation.code} />
        {invitation.email !== null && (
          <AppText variant="secondary" numberOfLines={1}>
            {invitation.email}
          </AppText>
        )}
        <AppText variant="secondary" color="textSecondary">
          {t(`friends.invitation.expiresIn.${unit}`, { count })}
        </AppText>
      </Column>
      <IconButton
        icon="share-variant-outline"
        label={t('friends.invitation.shareCode', { code })}
        onPress={() => share.run(invitation)}
      />
      <IconButton
        icon="close"
        label={t('friends.invitation.revokeCode', { code })}
        onPress={() => setIsRevokeDialogOpen(true)}
      />
      {isRevokeDialogOpen && (
        <ConfirmDialog
          isDestructive
          title={t('friends.invitation.revokeTitle')}
          message={t('friends.invitation.revokeMessage', { code })}
          confirmLabel={t('friends.invitation.revoke')}
          cancelLabel={t('friends.invitation.keep')}
          onConfirm={revokeInvitation}
          onClose={() => setIsRevokeDialogOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  row: { paddingVertical: spacing.md, paddingLeft: spacing.xs, marginRight: -spacing.sm },
});
