import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapScaffold } from '@features/skiMap/MapScaffold';
import { Column } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

interface PlannerLayoutProps extends ComponentProps<typeof MapScaffold> {
  /** Stays at the bottom of the screen while the sheet moves and scrolls. */
  footer: ReactNode;
}

export function PlannerLayout({
  footer,
  children,
  ...scaffoldProps
}: PlannerLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const footerSize = useLayoutSize();
  return (
    <Column fill>
      <MapScaffold {...scaffoldProps}>
        <Column gap="md" style={{ paddingBottom: footer ? footerSize.height : 0 }}>
          {children}
        </Column>
      </MapScaffold>
      {footer && (
        <Column
          style={[
            styles.footer,
            {
              paddingBottom: insets.bottom,
              backgroundColor: colors.surface,
              borderColor: colors.outline,
            },
          ]}
        >
          <Column gap="sm" onLayout={footerSize.onLayout} style={styles.footerContent}>
            {footer}
          </Column>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, borderTopWidth: 1 },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
