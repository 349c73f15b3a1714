import { groups } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { DIFFICULTIES, type DifficultyConvention } from '@core/area/types';
import { AppText } from '@ui/components/AppText';
import { FeatureBadge } from '@ui/components/FeatureBadge';
import { Column, Row } from '@ui/components/Layout';
import { SectionLabel } from '@ui/components/SectionLabel';
import { getPisteColor } from '@ui/pisteColor';
import { mapColors, pisteColors, spacing } from '@ui/tokens';

const SYMBOL_WIDTH = 36;
const SYMBOL_HEIGHT = 20;
const POINT_KINDS = ['hut', 'restaurant'] as const;

/** Drawn on the map's background color, so that black stays visible in the dark theme. */
function LineSymbol({ color, isDashed = false }: { color: string; isDashed?: boolean }): ReactNode {
  return (
    <Svg aria-hidden width={SYMBOL_WIDTH} height={SYMBOL_HEIGHT}>
      <Rect width={SYMBOL_WIDTH} height={SYMBOL_HEIGHT} rx={10} fill={mapColors.background} />
      {isDashed ? (
        <Path d="M6 10H30" stroke={color} strokeWidth={3} strokeDasharray="6 3" />
      ) : (
        <Path d="M8 10H28" stroke={color} strokeWidth={4} strokeLinecap="round" />
      )}
    </Svg>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" style={styles.item}>
      <Column align="center" style={styles.symbol}>
        {children}
      </Column>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

export function Legend({ convention }: { convention: DifficultyConvention }): ReactNode {
  const { t } = useTranslation();
  const difficultiesByColor = groups(DIFFICULTIES, (difficulty) =>
    getPisteColor({ difficulty, isUngroomed: false }, convention),
  );
  return (
    <Column gap="xs">
      <SectionLabel>{t('map.layers.legend')}</SectionLabel>
      <Row style={styles.grid}>
        {difficultiesByColor.map(([color, difficulties]) => (
          <LegendItem
            key={color}
            label={difficulties
              .map((difficulty) => t(`feature.difficulty.${difficulty}`))
              .join(' / ')}
          >
            <LineSymbol color={color} />
          </LegendItem>
        ))}
        <LegendItem label={t('feature.difficulty.ungroomed')}>
          <LineSymbol isDashed color={pisteColors.ungroomed} />
        </LegendItem>
        <LegendItem label={t('feature.difficulty.unknown')}>
          <LineSymbol color={pisteColors.unknown} />
        </LegendItem>
        {POINT_KINDS.map((kind) => (
          <LegendItem key={kind} label={t(`feature.kind.${kind}`)}>
            <FeatureBadge feature={{ kind }} convention={convention} />
          </LegendItem>
        ))}
        <LegendItem label={t('feature.kind.lift')}>
          <LineSymbol isDashed color={mapColors.lift} />
        </LegendItem>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  item: { width: '50%', minHeight: 40, paddingRight: spacing.xs },
  symbol: { width: SYMBOL_WIDTH },
  label: { flex: 1 },
});
