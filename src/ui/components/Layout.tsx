import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: LayoutProps): ReactNode {
  const layoutStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fill && styles.fill, style]} {...viewProps} />;
}

export function Row({ align = 'center', style, ...layoutProps }: LayoutProps): ReactNode {
  return <Column align={align} style={[styles.row, style]} {...layoutProps} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });
