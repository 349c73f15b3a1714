import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme';
import { radii, spacing, touchTargets, type ColorName } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

type BannerTone = 'info' | 'warning' | 'error';

const TONES: Record<
  BannerTone,
  { background: ColorName; text: ColorName; action: ColorName; icon: IconName }
> = {
  info: {
    background: 'surfaceVariant',
    text: 'textPrimary',
    action: 'secondary',
    icon: 'information-outline',
  },
  warning: {
    background: 'warningContainer',
    text: 'warning',
    action: 'warning',
    icon: 'alert-outline',
  },
  error: {
    background: 'errorContainer',
    text: 'error',
    action: 'error',
    icon: 'alert-circle-outline',
  },
};

interface BannerProps {
  message: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps): ReactNode {
  const appearance = TONES[tone];
  return (
    <Row
      role={tone === 'info' ? undefined : 'alert'}
      gap="sm"
      style={[styles.banner, { backgroundColor: useColors()[appearance.background] }]}
    >
      <Icon name={icon ?? appearance.icon} size={20} color={appearance.text} />
      <AppText variant="secondary" color={appearance.text} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="secondaryStrong"
            color={appearance.action}
            align="right"
            style={tone !== 'info' && styles.underlined}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.sm, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: touchTargets.standard,
    minHeight: touchTargets.standard,
    maxWidth: '45%',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
