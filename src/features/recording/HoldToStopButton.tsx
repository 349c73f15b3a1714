import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { Button } from '@ui/components/Button';
import { useColors } from '@ui/theme';
import { radii } from '@ui/tokens';

const HOLD_DURATION_MS = 800;

interface HoldToStopButtonProps {
  isLoading: boolean;
  onTap: () => void;
  onHold: () => void;
}

export function HoldToStopButton({ isLoading, onTap, onHold }: HoldToStopButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [progress] = useState(() => new Animated.Value(0));

  function startProgress(): void {
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  return (
    <View style={styles.container}>
      <Button
        label={t('recording.holdToStop')}
        icon="stop"
        variant="destructive"
        size="glove"
        isLoading={isLoading}
        delayLongPress={HOLD_DURATION_MS}
        onPressIn={startProgress}
        onPressOut={() => progress.setValue(0)}
        onPress={onTap}
        onLongPress={onHold}
        style={styles.button}
      />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.progress,
          { backgroundColor: colors.error, transform: [{ scaleX: progress }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderRadius: radii.pill, overflow: 'hidden' },
  button: { flexGrow: 1 },
  progress: { opacity: 0.3, transformOrigin: 'left', pointerEvents: 'none' },
});
