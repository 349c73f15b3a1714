import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseInvitationCode } from '@core/friends/invitationCode';
import { useAppState } from '@features/common/appContext';
import { navigateBack } from '@features/common/navigateBack';
import { useIsSignedIn } from '@features/shell/useIsSignedIn';
import { useShowToast } from '@ui/components/Toast';

/** Saves the code of `firnline://invite/CODE` for `PendingInvitationPrompt`, and closes itself. */
export function InvitationLinkScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isSignedIn = useIsSignedIn();
  const { pendingInvitationStore } = useAppState();
  const code = parseInvitationCode(useLocalSearchParams<{ code: string }>().code);

  useFocusEffect(
    useCallback(() => {
      if (code === null) {
        showToast(t('friends.refusal.unknown'));
      } else {
        // If the write fails, the code is still in memory for this launch.
        pendingInvitationStore.getState().saveCode(code).catch(console.error);
        if (!isSignedIn) {
          showToast(t('friends.link.signIn'));
        }
      }

      if (isSignedIn) {
        navigateBack();
      } else {
        router.dismissTo('/sign-in');
      }
    }, [code, isSignedIn, pendingInvitationStore, showToast, t]),
  );

  return null;
}
