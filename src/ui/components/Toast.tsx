import { useCallback, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider as LibraryToastProvider, useToast } from 'react-native-toast-notifications';

import { useColors } from '../theme';
import { radii, shadows, spacing } from '../tokens';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;
/** Keeps toasts below the controls at the top of a screen. */
const HEADER_HEIGHT = 64;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <LibraryToastProvider
      placement="top"
      offsetTop={useSafeAreaInsets().top + HEADER_HEIGHT}
      duration={TOAST_DURATION_MS}
      renderToast={({ message }) => (
        <View role="alert" style={[styles.toast, { backgroundColor: colors.primary }]}>
          <AppText variant="secondaryStrong" color="onPrimary" align="center">
            {message}
          </AppText>
        </View>
      )}
    >
      {children}
    </LibraryToastProvider>
  );
}

export function useShowToast(): (message: string) => void {
  const toast = useToast();
  return useCallback(
    (message) => {
      toast.show(message);
      AccessibilityInfo.announceForAccessibility(message);
    },
    [toast],
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    boxShadow: shadows.control,
  },
});
