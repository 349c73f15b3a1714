import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.map', icon: 'map-outline' },
  { routeName: 'logbook', labelKey: 'tabs.logbook', icon: 'notebook-outline' },
  { routeName: 'friends', labelKey: 'tabs.friends', icon: 'account-multiple-outline' },
  { routeName: 'profile', labelKey: 'tabs.profile', icon: 'account-circle-outline' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.pill, isSelected && { backgroundColor: colors.secondaryContainer }]}
            >
              <Icon name={icon} color={isSelected ? 'secondary' : 'textSecondary'} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  pill: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
