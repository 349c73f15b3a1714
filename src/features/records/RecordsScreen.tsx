import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DaySummary } from '@core/day/types';
import { groupDaysBySeason } from '@core/season/seasonDays';
import { useAccount } from '@features/common/appContext';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { useFormatter } from '@features/common/useFormatter';
import { DownloadGuard } from '@features/logbook/DownloadGuard';
import { EmptyLogbook } from '@features/logbook/EmptyLogbook';
import { useSyncDays } from '@features/logbook/useSyncDays';
import { useTotalStats } from '@features/logbook/useTotalStats';
import { AppText } from '@ui/components/AppText';
import { SummaryCard } from '@ui/components/Card';
import { Column } from '@ui/components/Layout';
import { Stat, StatGrid } from '@ui/components/Stat';

import { DayRecords } from './DayRecords';
import { RunRecords } from './RunRecords';

function AllTimeCard({ days }: { days: readonly DaySummary[] }): ReactNode {
  const { t } = useTranslation();
  const stats = useTotalStats(days);
  const seasonsStat = {
    label: t('records.seasons'),
    quantity: useFormatter().formatCount(groupDaysBySeason(days).length),
  };
  return (
    <SummaryCard>
      <Column gap="xs">
        <AppText variant="label" color="onInverseSecondary">
          {t('records.allTime')}
        </AppText>
        <Stat {...stats.vertical} size="headline" isInverse />
      </Column>
      <StatGrid
        stats={[stats.days, stats.runs, stats.distance, stats.time, seasonsStat, stats.areas]}
        size="small"
        isInverse
      />
    </SummaryCard>
  );
}

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const syncDays = useSyncDays();
  const days = useStore(useAccount().daysStore, (state) => state.days);
  return (
    <Screen title={t('records.title')}>
      <DownloadGuard>
        <ScreenScrollView onRefresh={syncDays}>
          {days.length === 0 ? (
            <EmptyLogbook />
          ) : (
            <>
              <AllTimeCard days={days} />
              <DayRecords days={days} />
              <RunRecords days={days} />
            </>
          )}
        </ScreenScrollView>
      </DownloadGuard>
    </Screen>
  );
}
