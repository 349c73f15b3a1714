import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import type { DaySummary } from '@core/day/types';
import { useAccount } from '@features/common/appContext';
import { ErrorState, LoadingState } from '@features/common/LoadStates';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { DownloadGuard } from '@features/logbook/DownloadGuard';
import { getDayTitle } from '@features/logbook/dayLabels';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';

import { OpenedDayProvider } from './OpenedDayProvider';
import { useDayAnalysis } from './useDayAnalysis';

/** iOS would treat a drag across a chart as a swipe back. The edge swipe remains. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function DeletedDayScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.untitledDay')}>
      <DownloadGuard>
        <ScreenScrollView>
          <EmptyState
            icon="calendar-remove-outline"
            title={t('day.deletedTitle')}
            message={t('day.deleted')}
          >
            <Button label={t('day.openLogbook')} onPress={() => router.dismissTo('/logbook')} />
          </EmptyState>
        </ScreenScrollView>
      </DownloadGuard>
    </Screen>
  );
}

function DayNavigator({ day }: { day: DaySummary }): ReactNode {
  const { t } = useTranslation();
  const analysis = useDayAnalysis(day.id);
  if (analysis.data) {
    return (
      <OpenedDayProvider day={day} analysis={analysis.data}>
        <Stack.Screen options={SCREEN_OPTIONS} />
        {/* Dialogs render in the nearest host, and some of them read the opened day. */}
        <Portal.Host>
          <Stack screenOptions={SCREEN_OPTIONS} />
        </Portal.Host>
      </OpenedDayProvider>
    );
  }
  return (
    <Screen title={getDayTitle(day, t)}>
      <ScreenScrollView>
        {analysis.status === 'error' ? (
          <ErrorState error={analysis.error} onRetry={analysis.reload} />
        ) : (
          <LoadingState blockHeights={[200, 110, 120, 56, 56]} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function DayLayout(): ReactNode {
  const { dayId } = useLocalSearchParams<{ dayId: string }>();
  const day = useStore(useAccount().daysStore, ({ days }) => days.find(({ id }) => id === dayId));
  return day ? <DayNavigator key={day.id} day={day} /> : <DeletedDayScreen />;
}
