import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@ui/components/AppText';
import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Layout';
import { useColors, useIsCompact } from '@ui/theme';
import { spacing, touchTargets } from '@ui/tokens';

import { navigateBack } from './navigateBack';
import { useAction } from './useAction';

interface ScreenProps {
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** A `ScreenScrollView`, or a list with `SCREEN_CONTENT_STYLE`. */
  children: ReactNode;
}

export const SCREEN_CONTENT_STYLE: ViewStyle = {
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.xl,
};

export function Screen({ title, isTab = false, actions, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabTitleVariant = useIsCompact() ? 'sheetTitle' : 'screenTitle';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <Row gap="xs" style={[styles.header, isTab && styles.tabHeader, { marginTop: insets.top }]}>
        {!isTab && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} />}
        <AppText
          role="heading"
          variant={isTab ? tabTitleVariant : 'title'}
          numberOfLines={2}
          style={styles.fill}
        >
          {title}
        </AppText>
        {actions}
      </Row>
      <View style={[styles.fill, !isTab && { marginBottom: insets.bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Pull to refresh, for a scroll view or list. */
export function useRefreshControl(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const { run, isPending } = useAction(() => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl refreshing={isPending} onRefresh={run} tintColor={colors.textSecondary} />
    )
  );
}

export function ScreenScrollView({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh?: () => unknown;
}): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, { gap: spacing.md }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: touchTargets.glove, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  tabHeader: { paddingLeft: spacing.lg },
});
