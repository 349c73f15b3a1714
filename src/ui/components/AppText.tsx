import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '../theme';
import { typography, type ColorName, type TextVariant } from '../tokens';

/** Text from this size up is large already, so it grows less than body text. */
const LARGE_FONT_SIZE = 24;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.3 : 1.6}
      style={[styles.numerals, styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...typography, numerals: { fontVariant: ['tabular-nums'] } });
