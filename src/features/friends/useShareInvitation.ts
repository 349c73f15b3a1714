import { useTranslation } from 'react-i18next';

import { formatInvitationCode } from '@core/friends/invitationCode';
import type { Invitation } from '@core/friends/types';
import { useServices } from '@features/common/appContext';

export function useShareInvitation(): (invitation: Invitation) => Promise<void> {
  const { t } = useTranslation();
  const { share } = useServices();
  return ({ code, link }) =>
    share.shareText(t('friends.invitation.message', { link, code: formatInvitationCode(code) }));
}
