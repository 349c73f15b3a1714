import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@ui/theme';
import { radii, shadows, spacing } from '@ui/tokens';

/** Floats over the map, so that loading does not resize the sheet. */
export function LoadingIndicator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('map.loadingFeatures')}
      color={colors.onInverse}
      style={[styles.indicator, { backgroundColor: colors.inverseSurface }]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: spacing.sm, borderRadius: radii.pill, boxShadow: shadows.control },
});
