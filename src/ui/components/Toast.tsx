import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { useColors } from '../theme';
import { radii, shadows, spacing } from '../tokens';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;
/** Keeps toasts below the controls at the top of a screen. */
const HEADER_HEIGHT = 64;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const containerRef = useRef<ToastContainer>(null);
  const showToast = useCallback((message: string) => {
    containerRef.current?.show(message);
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* The library's containers intercept touches even while they are empty. */}
      <View
        testID="toasts"
        style={[StyleSheet.absoluteFill, styles.layer, { top: insets.top + HEADER_HEIGHT }]}
      >
        <ToastContainer
          ref={containerRef}
          placement="top"
          duration={TOAST_DURATION_MS}
          renderToast={({ message }) => (
            <View role="alert" style={[styles.toast, { backgroundColor: colors.primary }]}>
              <AppText variant="secondaryStrong" color="onPrimary" align="center">
                {message}
              </AppText>
            </View>
          )}
        />
      </View>
    </ToastContext>
  );
}

export function useShowToast(): (message: string) => void {
  const showToast = use(ToastContext);
  if (showToast === null) {
    throw new Error('useShowToast must be called below ToastProvider');
  }
  return showToast;
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  toast: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    boxShadow: shadows.control,
  },
});
