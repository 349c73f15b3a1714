import type { ReactNode } from 'react';

export function EmergencyButton(_props: { size?: 'standard' | 'glove' }): ReactNode {
  return null;
}
