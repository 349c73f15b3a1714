import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBarFractions } from '@core/friends/barFractions';
import type { Metric } from '@core/friends/types';
import type { Totals } from '@core/season/totals';
import { useFormatter } from '@features/common/useFormatter';
import { formatMetric, METRICS, MISSING_VALUE } from '@features/friends/metrics';
import { AppText } from '@ui/components/AppText';
import { Column, Row } from '@ui/components/Layout';
import { useColors, useIsCompact } from '@ui/theme';
import { radii, type ColorName } from '@ui/tokens';

interface ComparedTotals {
  friendName: string;
  /** Undefined for a skier without a day. */
  ownTotals: Totals | undefined;
  friendTotals: Totals | undefined;
}

export function ComparisonRows({
  metrics,
  ...totals
}: ComparedTotals & { metrics: Metric[] }): ReactNode {
  return metrics.map((metric) => <ComparisonRow key={metric} metric={metric} {...totals} />);
}

function ComparisonRow({
  metric,
  friendName,
  ownTotals,
  friendTotals,
}: ComparedTotals & { metric: Metric }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const valueStyle = useIsCompact() ? styles.compactValue : styles.value;
  const label = t(METRICS[metric].labelKey);
  const [ownValue, friendValue] = [ownTotals, friendTotals].map((totals) =>
    totals ? formatMetric(formatter, metric, totals[metric]) : MISSING_VALUE,
  );
  const [ownFraction, friendFraction] = getBarFractions(
    ownTotals?.[metric],
    friendTotals?.[metric],
  );
  return (
    <Column
      accessible
      aria-label={t('compare.row', { label, ownValue, name: friendName, friendValue })}
      gap="xs"
    >
      <Row gap="xs" align="baseline">
        <AppText variant="bodyStrong" style={valueStyle}>
          {ownValue}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" align="right" style={valueStyle}>
          {friendValue}
        </AppText>
      </Row>
      <Row gap="xs">
        <ComparisonBar fraction={ownFraction} color="track" align="flex-end" />
        <ComparisonBar fraction={friendFraction} color="secondary" align="flex-start" />
      </Row>
    </Column>
  );
}

interface ComparisonBarProps {
  fraction: number;
  color: ColorName;
  align: 'flex-start' | 'flex-end';
}

function ComparisonBar({ fraction, color, align }: ComparisonBarProps): ReactNode {
  const colors = useColors();
  return (
    <Column fill align={align} style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The largest sizes at which a six-digit vertical fits beside the longest label.
  value: { flex: 1, fontSize: 18 },
  compactValue: { flex: 1, fontSize: 14 },
  bar: { height: 8, borderRadius: radii.pill },
});
