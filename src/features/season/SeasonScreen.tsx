import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { findBestDay } from '@core/season/records';
import { getSeason } from '@core/season/season';
import { filterDaysBySeason, listSeasons } from '@core/season/seasonDays';
import { listVisitedAreas } from '@core/season/visitedAreas';
import { useAccount } from '@features/common/appContext';
import { PagedList } from '@features/common/PagedList';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { SeasonPicker } from '@features/common/SeasonPicker';
import { useToday } from '@features/common/useCurrentTime';
import { DownloadGuard } from '@features/logbook/DownloadGuard';
import { useSyncDays } from '@features/logbook/useSyncDays';
import { RecordButton } from '@features/recording/RecordButton';
import { EmptyState } from '@ui/components/EmptyState';

import { BestDayCard } from './BestDayCard';
import { SeasonTotalsCard } from './SeasonTotalsCard';
import { VerticalChartCard } from './VerticalChartCard';
import { VisitedAreaCard } from './VisitedAreaCard';

/** Each card loads the map of its area. */
const AREA_PAGE_SIZE = 4;

export function SeasonScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ season?: string }>();
  const today = useToday();
  const syncDays = useSyncDays();
  const allDays = useStore(useAccount().daysStore, (state) => state.days);
  const seasons = useMemo(() => listSeasons(allDays, today), [allDays, today]);
  const season = seasons.find((candidate) => candidate === params.season) ?? getSeason(today);
  const days = useMemo(() => filterDaysBySeason(allDays, season), [allDays, season]);
  const bestDay = findBestDay(days);

  return (
    <Screen
      title={t('common.season')}
      actions={
        <SeasonPicker
          seasons={seasons}
          value={season}
          onChange={(selectedSeason) => router.setParams({ season: selectedSeason })}
        />
      }
    >
      <DownloadGuard>
        <ScreenScrollView key={season} onRefresh={syncDays}>
          <SeasonTotalsCard season={season} days={days} />
          {bestDay && (
            <>
              <VerticalChartCard days={days} bestDay={bestDay} />
              <BestDayCard day={bestDay} />
            </>
          )}
          <PagedList
            items={listVisitedAreas(days)}
            pageSize={AREA_PAGE_SIZE}
            renderItem={(area) => <VisitedAreaCard key={area.id} area={area} season={season} />}
          />
          {days.length === 0 && (
            <EmptyState title={t('season.emptyTitle')} message={t('season.emptyMessage')}>
              <RecordButton />
            </EmptyState>
          )}
        </ScreenScrollView>
      </DownloadGuard>
    </Screen>
  );
}
