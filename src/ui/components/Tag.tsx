import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { AppText } from './AppText';

export function Tag({ label }: { label: string }): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: useColors().secondaryContainer }]}>
      <AppText variant="captionStrong" color="secondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: 6, paddingHorizontal: 5, paddingVertical: 1 },
});
