import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { InvitationRefusal } from '@core/friends/invitationRefusal';
import { useAppState } from '@features/common/appContext';
import { Dialog } from '@features/common/dialogs/Dialog';
import { useAction } from '@features/common/useAction';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { Card } from '@ui/components/Card';
import { Row } from '@ui/components/Layout';

import { InvitationCode } from './InvitationCode';
import { useAcceptInvitation } from './useAcceptInvitation';

/** Asks before accepting the invitation of an opened link. */
export function PendingInvitationPrompt(): ReactNode {
  const { t } = useTranslation();
  const code = useStore(useAppState().pendingInvitationStore, (state) => state.code);
  const [refusal, setRefusal] = useState<InvitationRefusal | null>(null);

  if (refusal) {
    return (
      <Dialog
        icon="link-variant-off"
        title={t('friends.link.refusedTitle')}
        message={t(`friends.refusal.${refusal}`)}
        onClose={() => setRefusal(null)}
      >
        <Button label={t('common.done')} size="primary" onPress={() => setRefusal(null)} />
      </Dialog>
    );
  }
  return code !== null && <AcceptInvitationDialog code={code} onRefusal={setRefusal} />;
}

interface AcceptInvitationDialogProps {
  code: string;
  onRefusal: (refusal: InvitationRefusal) => void;
}

function AcceptInvitationDialog({ code, onRefusal }: AcceptInvitationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { deleteCode, postponeCode } = useStore(useAppState().pendingInvitationStore);
  const acceptInvitation = useAcceptInvitation();
  const decline = useAction(deleteCode);
  const accept = useAction(async () => {
    const refusal = await acceptInvitation(code);
    await deleteCode();
    if (refusal) {
      onRefusal(refusal);
    } else if (!router.canDismiss()) {
      // A screen above the tabs stays open, because it can hold unsaved work.
      router.navigate('/friends');
    }
  });

  return (
    <Dialog
      icon="account-plus-outline"
      title={t('friends.link.title')}
      message={t('friends.link.message')}
      onClose={postponeCode}
    >
      <Card style={styles.codeCard}>
        <AppText variant="label" color="textSecondary">
          {t('friends.code.label')}
        </AppText>
        <InvitationCode code={code} />
      </Card>
      <Button
        label={t('friends.link.accept')}
        size="primary"
        isLoading={accept.isPending}
        onPress={accept.run}
      />
      <Row gap="sm">
        <Button
          label={t('friends.link.decline')}
          variant="text"
          disabled={accept.isPending}
          onPress={decline.run}
          style={styles.secondaryButton}
        />
        <Button
          label={t('friends.link.later')}
          variant="text"
          onPress={postponeCode}
          style={styles.secondaryButton}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', gap: 0 },
  secondaryButton: { flex: 1 },
});
