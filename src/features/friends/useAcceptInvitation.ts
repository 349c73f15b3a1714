import { useTranslation } from 'react-i18next';

import type { InvitationRefusal } from '@core/friends/invitationRefusal';
import { useAccount } from '@features/common/appContext';
import { useShowToast } from '@ui/components/Toast';

/** The returned function announces a success, and resolves with a refusal for the caller to show. */
export function useAcceptInvitation(): (code: string) => Promise<InvitationRefusal | null> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { friendsStore } = useAccount();
  return async (code) => {
    const result = await friendsStore.getState().acceptInvitation(code);
    if (result.outcome === 'refused') {
      return result.refusal;
    }
    showToast(t(`friends.${result.outcome}`, { name: result.friend.displayName }));
    return null;
  };
}
