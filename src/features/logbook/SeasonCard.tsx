import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findBestDay } from '@core/season/records';
import type { SeasonDays } from '@core/season/seasonDays';
import { BarChart } from '@ui/charts/BarChart';
import { AppText } from '@ui/components/AppText';
import { SummaryCard } from '@ui/components/Card';
import { Icon } from '@ui/components/Icon';
import { Column, Row } from '@ui/components/Layout';
import { Stat, StatGrid } from '@ui/components/Stat';
import { Touchable } from '@ui/components/Touchable';

import { useTotalStats } from './useTotalStats';

const MAX_BAR_COUNT = 12;
const WIDTH_PER_BAR = 10;

export function SeasonCard({ season, days }: SeasonDays): ReactNode {
  const { t } = useTranslation();
  const stats = useTotalStats(days);
  const bestDay = findBestDay(days);
  const bars = days
    .slice(0, MAX_BAR_COUNT)
    .reverse()
    .map((day) => ({ value: day.verticalM, isHighlighted: day === bestDay }));

  return (
    <Touchable onPress={() => router.navigate({ pathname: '/season', params: { season } })}>
      <SummaryCard>
        <Column>
          <Row justify="space-between">
            <AppText variant="label" color="onInverseSecondary">
              {t('logbook.seasonTitle', { season })}
            </AppText>
            <Icon name="chevron-right" size={22} color="onInverse" />
          </Row>
          <Row gap="md" align="flex-end" justify="space-between">
            <Stat {...stats.vertical} size="headline" isInverse />
            {bars.length > 1 && (
              <View style={{ width: bars.length * WIDTH_PER_BAR, flexShrink: 1 }}>
                <BarChart label={t('season.verticalPerDay')} bars={bars} height={44} isInverse />
              </View>
            )}
          </Row>
        </Column>
        <StatGrid stats={[stats.days, stats.runs, stats.distance]} size="small" isInverse />
      </SummaryCard>
    </Touchable>
  );
}
