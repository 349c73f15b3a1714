import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { AppText } from './AppText';
import { ContourTexture } from './ContourTexture';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Logo } from './Logo';

interface EmptyStateProps {
  /** Defaults to the logo. */
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="sm" style={styles.container}>
      <Column
        align="center"
        justify="center"
        style={[styles.illustration, { backgroundColor: useColors().secondaryContainer }]}
      >
        <ContourTexture color="secondary" opacity={0.25} />
        {icon ? <Icon name={icon} size={56} color="secondary" /> : <Logo size={76} />}
      </Column>
      <AppText role="heading" variant="sheetTitle" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl },
  illustration: {
    width: 132,
    height: 132,
    alignSelf: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  message: { marginBottom: spacing.sm, paddingHorizontal: spacing.xl },
});
