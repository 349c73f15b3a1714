import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getSeason } from '@core/season/season';
import { groupDaysBySeason } from '@core/season/seasonDays';
import { useAccount } from '@features/common/appContext';
import { Screen } from '@features/common/Screen';
import { useToday } from '@features/common/useCurrentTime';
import { IconButton } from '@ui/components/IconButton';

import { DayList } from './DayList';
import { DownloadGuard } from './DownloadGuard';
import { EmptyLogbook } from './EmptyLogbook';
import { SeasonCard } from './SeasonCard';

export function LogbookScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const days = useStore(useAccount().daysStore, (state) => state.days);
  const seasons = useMemo(() => groupDaysBySeason(days), [days]);
  const latestSeason = seasons[0] ?? { season: getSeason(today), days: [] };

  return (
    <Screen
      isTab
      title={t('tabs.logbook')}
      actions={
        <>
          <IconButton
            icon="tray-arrow-down"
            label={t('logbook.import')}
            onPress={() => router.navigate('/import')}
          />
          {days.length > 0 && (
            <IconButton
              icon="trophy-outline"
              label={t('records.title')}
              onPress={() => router.navigate('/records')}
            />
          )}
        </>
      }
    >
      <DownloadGuard>
        <DayList
          seasons={seasons}
          header={<SeasonCard {...latestSeason} />}
          emptyState={<EmptyLogbook />}
        />
      </DownloadGuard>
    </Screen>
  );
}
