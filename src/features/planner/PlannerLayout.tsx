import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapScaffold } from '@features/skiMap/MapScaffold';
import { SHEET_HANDLE_HEIGHT } from '@features/skiMap/MapSheet';
import { Column } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

interface PlannerLayoutProps extends ComponentProps<typeof MapScaffold> {
  collapsedFraction: number;
  /** Pads short content to `collapsedFraction`, so that added content does not move the camera. */
  hasFixedHeight: boolean;
  /** Stays at the bottom of the screen while the sheet moves and scrolls. */
  footer: ReactNode;
}

export function PlannerLayout({
  hasFixedHeight,
  footer,
  children,
  ...scaffoldProps
}: PlannerLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const footerSize = useLayoutSize();
  const collapsedHeight = useWindowDimensions().height * scaffoldProps.collapsedFraction;
  const sheetPadding = SHEET_HANDLE_HEIGHT + spacing.lg + insets.bottom;
  const contentStyle = {
    minHeight: hasFixedHeight ? collapsedHeight - sheetPadding : 0,
    paddingBottom: footer ? footerSize.height : 0,
  };
  return (
    <Column fill>
      <MapScaffold {...scaffoldProps}>
        <Column gap="md" style={contentStyle}>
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
