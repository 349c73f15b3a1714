import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { findOwnLatestDay } from '@core/friends/ownSeasons';
import { findSeason } from '@core/friends/seasons';
import type { Metric, SharedDay, Skier } from '@core/friends/types';
import type { Season } from '@core/season/season';
import { useAccount } from '@features/common/appContext';
import { LoadingState } from '@features/common/LoadStates';
import { useAsyncData } from '@features/common/useAsyncData';
import { useFormatter } from '@features/common/useFormatter';
import { useIsOnline } from '@features/common/useIsOnline';
import { MISSING_VALUE } from '@features/friends/metrics';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { Card } from '@ui/components/Card';
import { Row } from '@ui/components/Layout';

import { ComparisonRows } from './ComparisonRows';

const DAY_METRICS: Metric[] = ['verticalM', 'runs', 'distanceM'];

export function LatestDayCard({ friend, season }: { friend: Skier; season: Season }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const { daysStore, friendsStore } = useAccount();
  const ownDays = useStore(daysStore, (state) => state.days);
  const friendDays = useStore(
    friendsStore,
    ({ snapshot }) => snapshot?.latestDaysByFriendId[friend.id],
  );
  // Each refresh of the friends replaces `friend`, and so refreshes the latest days too.
  const { status, reload } = useAsyncData(
    useCallback(() => friendsStore.getState().refreshLatestDays(friend.id), [friendsStore, friend]),
  );

  function formatDayDate(day: SharedDay | undefined): string {
    return day ? formatter.formatDate(day.localDate, 'dayMonth') : MISSING_VALUE;
  }

  const errorBanner = (
    <Banner
      message={t('compare.latestDayFailed')}
      action={{ label: t('common.retry'), onPress: reload }}
    />
  );
  const friendDay = friendDays?.[season];
  if (!friendDay && findSeason(friend, season)) {
    return status === 'error' ? errorBanner : <LoadingState blockHeights={[200]} />;
  }

  const ownDay = findOwnLatestDay(ownDays, season);
  return (
    <Card testID="latest-day-comparison">
      <Row gap="xs" align="baseline">
        <AppText variant="secondary" color="textSecondary" style={styles.date}>
          {formatDayDate(ownDay)}
        </AppText>
        <AppText role="heading" variant="bodyStrong">
          {t('compare.latestDay')}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="right" style={styles.date}>
          {formatDayDate(friendDay)}
        </AppText>
      </Row>
      <ComparisonRows
        metrics={DAY_METRICS}
        friendName={friend.displayName}
        ownTotals={ownDay}
        friendTotals={friendDay}
      />
      {status === 'error' && isOnline && errorBanner}
    </Card>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
