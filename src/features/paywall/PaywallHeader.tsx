import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@features/common/FocusedStatusBar';
import { navigateBack } from '@features/common/navigateBack';
import { AppText } from '@ui/components/AppText';
import { ContourTexture } from '@ui/components/ContourTexture';
import { IconButton } from '@ui/components/IconButton';
import { Column } from '@ui/components/Layout';
import { Logo } from '@ui/components/Logo';
import { useColors, useIsCompact } from '@ui/theme';
import { spacing } from '@ui/tokens';

export function PaywallHeader(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const padding = isCompact ? spacing.lg : spacing.xl;
  return (
    <Column
      style={{ padding, paddingTop: insets.top + padding, backgroundColor: colors.inverseSurface }}
    >
      <FocusedStatusBar style="light" />
      <ContourTexture color="onInverse" opacity={0.1} />
      {!isCompact && <Logo size={56} color="onInverse" />}
      <AppText role="heading" variant={isCompact ? 'sheetTitle' : 'screenTitle'} color="onInverse">
        {t('paywall.title')}
      </AppText>
      <AppText variant={isCompact ? 'secondary' : 'body'} color="onInverse">
        {t('paywall.tagline')}
      </AppText>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="onInverse"
        onPress={navigateBack}
        style={[styles.closeButton, { top: insets.top + spacing.xs }]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ closeButton: { position: 'absolute', right: spacing.sm } });
