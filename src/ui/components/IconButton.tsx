import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme';
import { radii, shadows, touchTargets, type ColorName } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** `map` is the dark control that floats over a map. */
  variant?: 'plain' | 'tonal' | 'map';
  size?: keyof typeof touchTargets;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'standard',
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: touchTargets[size], height: touchTargets[size] },
        variant === 'tonal' && { backgroundColor: colors.surfaceVariant },
        variant === 'map' && { backgroundColor: colors.inverseSurface, boxShadow: shadows.control },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={variant === 'map' ? 'onInverse' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
