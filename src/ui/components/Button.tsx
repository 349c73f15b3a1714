import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../theme';
import { radii, spacing, touchTargets, type ColorName } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant =
  'primary' | 'accent' | 'outlined' | 'destructive' | 'text' | 'inverse' | 'inverseText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onPrimary', background: 'primary' },
  accent: { text: 'onAccent', background: 'accent' },
  outlined: { text: 'textPrimary', background: 'surface', border: 'outline' },
  destructive: { text: 'error', background: 'surface', border: 'outline' },
  text: { text: 'secondary' },
  inverse: { text: 'inverseSurface', background: 'onInverse' },
  inverseText: { text: 'onInverse' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof touchTargets;
  icon?: IconName;
  trailing?: ReactNode;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'standard',
  icon,
  trailing,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { text, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { minHeight: touchTargets[size] },
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={text} />}
      <AppText
        variant="bodyStrong"
        color={text}
        align="center"
        style={[styles.label, size !== 'standard' && styles.largeLabel]}
      >
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 18 },
});
