import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Quantity } from '@core/format/quantityFormatter';

import { useIsCompact } from '../theme';
import { spacing, type TextVariant } from '../tokens';
import { AppText } from './AppText';

type StatSize = 'hero' | 'headline' | 'regular' | 'small';

const TEXT_VARIANTS: Record<StatSize, { value: TextVariant; unit: TextVariant }> = {
  hero: { value: 'figureHero', unit: 'sheetTitle' },
  headline: { value: 'figureHeadline', unit: 'title' },
  regular: { value: 'figure', unit: 'secondaryStrong' },
  small: { value: 'figureSmall', unit: 'captionStrong' },
};

const COMPACT_SIZES: Record<StatSize, StatSize> = {
  hero: 'headline',
  headline: 'regular',
  regular: 'small',
  small: 'small',
};

export interface StatItem {
  label: string;
  quantity: Quantity;
}

interface StatAppearance {
  size?: StatSize;
  /** For use on a `SummaryCard`. */
  isInverse?: boolean;
}

/** A figure over its label. Its accessible name is `label: text`. */
export function Stat({
  label,
  quantity,
  size = 'regular',
  isInverse = false,
  style,
}: StatItem & StatAppearance & { style?: StyleProp<ViewStyle> }): ReactNode {
  const variants = TEXT_VARIANTS[useIsCompact() ? COMPACT_SIZES[size] : size];
  const valueColor = isInverse ? 'onInverse' : 'textPrimary';
  return (
    <View accessible aria-label={`${label}: ${quantity.text}`} style={style}>
      <View style={styles.figure}>
        <AppText variant={variants.value} color={valueColor}>
          {quantity.value}
        </AppText>
        {quantity.unit !== '' && (
          <AppText variant={variants.unit} color={valueColor}>
            {quantity.unit}
          </AppText>
        )}
      </View>
      <AppText variant="label" color={isInverse ? 'onInverseSecondary' : 'textSecondary'}>
        {label}
      </AppText>
    </View>
  );
}

export function StatGrid({
  stats,
  columnCount = 3,
  ...appearance
}: { stats: StatItem[]; columnCount?: number } & StatAppearance): ReactNode {
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <Stat
          key={stat.label}
          {...stat}
          {...appearance}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { paddingRight: spacing.xs },
});
