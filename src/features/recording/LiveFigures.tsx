import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DayTotals } from '@core/track/types';
import { useFormatter } from '@features/common/useFormatter';
import { Divider } from '@ui/components/Divider';
import { Row } from '@ui/components/Layout';
import { Stat, StatGrid } from '@ui/components/Stat';

export function LiveFigures({
  totals,
  speedKmh,
}: {
  totals: DayTotals;
  speedKmh: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDistance, formatHeight, formatSpeed } = useFormatter();
  return (
    <>
      <Row align="flex-end">
        <Stat
          label={t('stats.vertical')}
          quantity={formatHeight(totals.verticalM)}
          size="hero"
          style={styles.vertical}
        />
        <Stat label={t('stats.runs')} quantity={formatCount(totals.runCount)} size="hero" />
      </Row>
      <Divider />
      <StatGrid
        stats={[
          { label: t('stats.distance'), quantity: formatDistance(totals.distanceM) },
          { label: t('stats.speed'), quantity: formatSpeed(speedKmh) },
          { label: t('stats.maxSpeed'), quantity: formatSpeed(totals.maxSpeedKmh) },
        ]}
      />
    </>
  );
}

// Two of the grid's three columns.
const styles = StyleSheet.create({ vertical: { width: '66%' } });
