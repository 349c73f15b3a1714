import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Column } from '@ui/components/Layout';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii, shadows, spacing } from '@ui/tokens';

export const SHEET_HANDLE_HEIGHT = 24;

function SheetHandle(): ReactNode {
  const { t } = useTranslation();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  return (
    <Touchable
      aria-label={t('common.resizePanel')}
      hitSlop={spacing.md}
      onPress={() => (animatedIndex.get() > 0.5 ? collapse() : expand())}
      style={styles.handle}
    >
      <View style={[styles.handleBar, { backgroundColor: useColors().outline }]} />
    </Touchable>
  );
}

interface MapSheetProps {
  collapsedHeight: number;
  expandedHeight: number;
  bottomInset: number;
  /** Receives the distance from the top of the screen to the sheet. */
  animatedPosition: SharedValue<number>;
  onContentLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

// Memoized, so that a moving marker renders only the map.
export const MapSheet = memo(function MapSheet({
  collapsedHeight,
  expandedHeight,
  bottomInset,
  animatedPosition,
  onContentLayout,
  children,
}: MapSheetProps): ReactNode {
  const colors = useColors();
  const snapPoints = useMemo(
    () => [...new Set([collapsedHeight, expandedHeight])],
    [collapsedHeight, expandedHeight],
  );
  return (
    <BottomSheet
      // An accessible sheet would hide its content from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animatedPosition={animatedPosition}
      // Leaves horizontal drags to the charts.
      activeOffsetY={[-spacing.sm, spacing.sm]}
      failOffsetX={[-spacing.sm, spacing.sm]}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="md"
          onLayout={onContentLayout}
          style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.lg + bottomInset }}
        >
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    boxShadow: shadows.sheet,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  handleBar: { width: 36, height: 4, borderRadius: radii.pill },
});
