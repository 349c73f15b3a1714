import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Season } from '@core/season/season';
import { useAccount } from '@features/common/appContext';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { SnapshotBoundary } from '@features/friends/SnapshotBoundary';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';

import { FriendComparison } from './FriendComparison';

export function CompareScreen(): ReactNode {
  const { t } = useTranslation();
  const { friendId, season } = useLocalSearchParams<{ friendId: string; season?: Season }>();
  const friend = useStore(useAccount().friendsStore, ({ snapshot }) =>
    snapshot?.friends.find(({ id }) => id === friendId),
  );

  if (friend) {
    return <FriendComparison friend={friend} initialSeason={season} />;
  }
  return (
    <Screen title={t('compare.title')}>
      <ScreenScrollView>
        <SnapshotBoundary blockHeights={[52, 320, 200]}>
          <EmptyState
            icon="account-off-outline"
            title={t('compare.notFriendsTitle')}
            message={t('compare.notFriends')}
          >
            <Button
              label={t('compare.backToFriends')}
              onPress={() => router.dismissTo('/friends')}
            />
          </EmptyState>
        </SnapshotBoundary>
      </ScreenScrollView>
    </Screen>
  );
}
