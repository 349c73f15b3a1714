import type { ReactNode } from 'react';

import { formatInvitationCode } from '@core/friends/invitationCode';
import { AppText } from '@ui/components/AppText';

export function InvitationCode({ code }: { code: string }): ReactNode {
  return (
    <AppText selectable variant="title" style={{ letterSpacing: 2 }}>
      {formatInvitationCode(code)}
    </AppText>
  );
}
