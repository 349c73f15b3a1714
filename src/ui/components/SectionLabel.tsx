import type { ReactNode } from 'react';

import { spacing } from '../tokens';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={{ marginTop: spacing.sm }}>
      {children}
    </AppText>
  );
}
