import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@features/common/FocusedStatusBar';
import { Row } from '@ui/components/Layout';
import { mapColors, spacing, touchTargets } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

import { MapAttribution } from './MapAttribution';
import { MapSheet, SHEET_HANDLE_HEIGHT } from './MapSheet';
import { SkiMap, type SkiMapProps } from './SkiMap';

const CONTROL_ROW_HEIGHT = spacing.sm + touchTargets.standard + spacing.sm;

interface MapScaffoldProps {
  map: Omit<SkiMapProps, 'padding'>;
  /** A row over the top of the map, with its children spread apart. */
  topControls: ReactNode;
  /** A control that floats above the right end of the sheet. */
  sheetAccessory?: ReactNode;
  /** The largest share of the screen that the sheet covers until the user expands it. */
  collapsedFraction?: number;
  /** A tab's sheet ends at the tab bar, so it needs no safe-area padding. */
  isTab?: boolean;
  /** The content of the sheet, which is never taller than its content. */
  children: ReactNode;
}

/** A full-bleed map under floating controls and a bottom sheet. The attribution follows the sheet. */
export function MapScaffold({
  map,
  topControls,
  sheetAccessory,
  collapsedFraction = 0.6,
  isTab = false,
  children,
}: MapScaffoldProps): ReactNode {
  const insets = useSafeAreaInsets();
  const screenSize = useLayoutSize();
  const contentSize = useLayoutSize();
  const sheetPosition = useSharedValue(0);
  const controlsStyle = useAnimatedStyle(() => ({ height: sheetPosition.get() }));

  const topInset = insets.top + CONTROL_ROW_HEIGHT;
  const maxSheetHeight = Math.max(
    SHEET_HANDLE_HEIGHT,
    screenSize.height - topInset - (sheetAccessory ? CONTROL_ROW_HEIGHT : spacing.xxl),
  );
  const expandedHeight = Math.ceil(
    Math.min(SHEET_HANDLE_HEIGHT + contentSize.height, maxSheetHeight),
  );
  const collapsedHeight = Math.min(
    expandedHeight,
    Math.max(SHEET_HANDLE_HEIGHT, Math.round(screenSize.height * collapsedFraction)),
  );
  const isMeasured = screenSize.height > 0 && contentSize.height > 0;
  const padding = useMemo(
    () =>
      isMeasured
        ? {
            top: topInset + spacing.md,
            left: spacing.xl,
            right: spacing.xl,
            bottom: collapsedHeight + spacing.xxl + spacing.sm,
          }
        : null,
    [isMeasured, topInset, collapsedHeight],
  );

  return (
    <View onLayout={screenSize.onLayout} style={styles.screen}>
      <FocusedStatusBar style="dark" />
      <SkiMap {...map} padding={padding} />
      <Animated.View
        pointerEvents="box-none"
        style={[styles.controls, { paddingTop: insets.top + spacing.sm }, controlsStyle]}
      >
        <Row gap="sm" align="flex-start" justify="space-between" style={styles.controlRow}>
          {topControls}
        </Row>
        <Row
          gap="sm"
          align="flex-end"
          justify="space-between"
          style={[styles.controlRow, styles.bottomRow]}
        >
          <MapAttribution />
          {sheetAccessory}
        </Row>
      </Animated.View>
      <MapSheet
        collapsedHeight={collapsedHeight}
        expandedHeight={expandedHeight}
        bottomInset={isTab ? 0 : insets.bottom}
        animatedPosition={sheetPosition}
        onContentLayout={contentSize.onLayout}
      >
        {children}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.background },
  controls: { position: 'absolute', top: 0, left: 0, right: 0 },
  controlRow: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  bottomRow: { position: 'absolute', left: 0, right: 0, bottom: spacing.sm },
});
