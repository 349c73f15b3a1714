import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { radii } from '../tokens';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.secondary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
