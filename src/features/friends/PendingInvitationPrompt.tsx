import type { ReactNode } from 'react';

export function PendingInvitationPrompt(): ReactNode {
  return null;
}
