import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findSeason } from '@core/friends/seasons';
import type { Metric, Skier } from '@core/friends/types';
import type { Season } from '@core/season/season';
import { useAccount } from '@features/common/appContext';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { SeasonPicker } from '@features/common/SeasonPicker';
import { StaleDataBanner } from '@features/friends/StaleDataBanner';
import { useOwnSkier } from '@features/friends/useOwnSkier';
import { useSeasonSelection } from '@features/friends/useSeasonSelection';
import { AppText } from '@ui/components/AppText';
import { Avatar } from '@ui/components/Avatar';
import { Card } from '@ui/components/Card';
import { EmptyState } from '@ui/components/EmptyState';
import { Row } from '@ui/components/Layout';
import { useIsCompact } from '@ui/theme';

import { ComparisonRows } from './ComparisonRows';
import { FriendMenu } from './FriendMenu';
import { LatestDayCard } from './LatestDayCard';

const AVATAR_SIZE = 52;
const SEASON_METRICS: Metric[] = [
  'verticalM',
  'days',
  'runs',
  'distanceM',
  'movingSec',
  'maxSpeedKmh',
];

interface FriendComparisonProps {
  friend: Skier;
  initialSeason?: Season;
}

export function FriendComparison({ friend, initialSeason }: FriendComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { friendsStore } = useAccount();
  const isCompact = useIsCompact();
  const ownSkier = useOwnSkier();
  const { seasons, season, selectSeason } = useSeasonSelection([ownSkier, friend], initialSeason);
  const ownTotals = findSeason(ownSkier, season);
  const friendTotals = findSeason(friend, season);
  const seasonPicker = <SeasonPicker seasons={seasons} value={season} onChange={selectSeason} />;

  return (
    <Screen
      title={t('compare.title')}
      actions={
        <>
          {!isCompact && seasonPicker}
          <FriendMenu friend={friend} />
        </>
      }
    >
      <ScreenScrollView onRefresh={() => friendsStore.getState().refreshFriends()}>
        <StaleDataBanner />
        {isCompact && <Row justify="center">{seasonPicker}</Row>}
        <Row gap="sm">
          <Avatar name={ownSkier.displayName} size={AVATAR_SIZE} variant="accent" />
          <AppText variant="bodyStrong">{t('friends.you')}</AppText>
          <AppText variant="bodyStrong" align="right" numberOfLines={2} style={styles.friendName}>
            {friend.displayName}
          </AppText>
          <Avatar name={friend.displayName} size={AVATAR_SIZE} variant="secondary" />
        </Row>
        {ownTotals || friendTotals ? (
          <>
            <Card testID="season-comparison">
              <ComparisonRows
                metrics={SEASON_METRICS}
                friendName={friend.displayName}
                ownTotals={ownTotals}
                friendTotals={friendTotals}
              />
            </Card>
            <LatestDayCard friend={friend} season={season} />
          </>
        ) : (
          <EmptyState title={t('friends.noDays')} message={t('compare.noDays')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ friendName: { flex: 1 } });
