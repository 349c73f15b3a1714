import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@ui/components/AppText';
import type { IconName } from '@ui/components/Icon';
import { IconBadge } from '@ui/components/IconBadge';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

import { useBackButton } from '../useBackButton';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 160;

export interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  onClose: () => void;
  /** False keeps typed text from being lost to a tap on the backdrop. */
  isDismissable?: boolean;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  icon,
  onClose,
  isDismissable = true,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });

  // `KeyboardAvoidingView` ignores a keyboard that is open when it mounts. The portal mounts
  // `children` after this effect, so an `autoFocus` field keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [progress]);
  useBackButton(() => isDismissable && onClose());

  return (
    <Portal>
      <KeyboardAvoidingView
        aria-modal
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity: progress }]}
        >
          <Pressable
            aria-label={t('common.close')}
            disabled={!isDismissable}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View style={[styles.container, { transform: [{ translateY }] }]}>
          <ScrollView
            role="dialog"
            aria-label={title}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.panel, { backgroundColor: colors.surface }]}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {icon && <IconBadge icon={icon} size={56} />}
            <AppText role="heading" variant="sheetTitle">
              {title}
            </AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  container: { flexShrink: 1 },
  panel: { flexGrow: 0, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
