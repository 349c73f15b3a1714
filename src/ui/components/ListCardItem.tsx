import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { Divider } from './Divider';

interface ListCardItemProps extends Pick<ViewProps, 'children' | 'testID'> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a `ListCard`, for a virtualized list, whose rows have no container. */
export function ListCardItem({ isFirst, isLast, testID, children }: ListCardItemProps): ReactNode {
  const colors = useColors();
  return (
    <View
      testID={testID}
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.md },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
});
