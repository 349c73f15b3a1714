import type { ReactNode } from 'react';

export function InvitationLinkScreen(): ReactNode {
  return null;
}
