import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { ContourTexture } from './ContourTexture';
import { Divider } from './Divider';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
      {...viewProps}
    />
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children, style, ...viewProps }: ViewProps): ReactNode {
  return (
    <Card style={[styles.listCard, style]} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** The dark card with the contour texture. Its text uses the `onInverse` colors. */
export function SummaryCard({ children, style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.summaryCard, { backgroundColor: colors.inverseSurface }, style]}
      {...viewProps}
    >
      <ContourTexture color="onInverse" opacity={0.1} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.md, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
  listCard: { paddingVertical: 0, paddingHorizontal: spacing.md, gap: 0 },
  summaryCard: { borderRadius: radii.lg, padding: 20, gap: spacing.md, overflow: 'hidden' },
});
