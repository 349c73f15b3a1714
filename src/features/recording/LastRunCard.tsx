import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LiveSnapshot } from '@core/track/live/liveAnalysis';
import { useFormatter } from '@features/common/useFormatter';
import { AreaChart } from '@ui/charts/AreaChart';
import { AppText } from '@ui/components/AppText';
import { Column, Row } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

const SPARKLINE_HEIGHT = 56;

export function LastRunCard({
  lastRun,
  sparkline,
}: Pick<LiveSnapshot, 'lastRun' | 'sparkline'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatHeight, formatSpeed } = useFormatter();
  const series = useMemo(
    () => [
      { color: colors.track, points: sparkline.map((point) => ({ x: point.t, y: point.altM })) },
    ],
    [colors.track, sparkline],
  );
  return (
    <Row gap="sm" style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
      <Column accessible style={styles.summary}>
        <AppText variant="label" color="textSecondary">
          {t('recording.lastRun')}
        </AppText>
        <AppText variant="bodyStrong">
          {lastRun
            ? `${formatHeight(lastRun.verticalM).text} · ${formatSpeed(lastRun.maxSpeedKmh).text}`
            : t('recording.noRun')}
        </AppText>
      </Column>
      <Column fill>
        <AreaChart label={t('recording.altitudeChart')} series={series} height={SPARKLINE_HEIGHT} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.md, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  summary: { minWidth: '48%', maxWidth: '70%' },
});
