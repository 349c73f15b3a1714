import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { rankSkiers } from '@core/friends/ranking';
import type { Metric } from '@core/friends/types';
import { useAccount } from '@features/common/appContext';
import { Screen, SCREEN_CONTENT_STYLE, useRefreshControl } from '@features/common/Screen';
import { SeasonPicker } from '@features/common/SeasonPicker';
import { useToday } from '@features/common/useCurrentTime';
import { EmptyState } from '@ui/components/EmptyState';
import { Column } from '@ui/components/Layout';
import { SegmentedControl } from '@ui/components/SegmentedControl';
import { spacing } from '@ui/tokens';

import { EnterCodeDialog } from './EnterCodeDialog';
import { InvitationButtons } from './InvitationButtons';
import { InviteDialog } from './InviteDialog';
import { METRICS } from './metrics';
import { RankingRow } from './RankingRow';
import { SentInvitations } from './SentInvitations';
import { SnapshotBoundary } from './SnapshotBoundary';
import { StaleDataBanner } from './StaleDataBanner';
import { useOwnSkier } from './useOwnSkier';
import { useSeasonSelection } from './useSeasonSelection';

const RANKING_METRICS: Metric[] = ['verticalM', 'days', 'runs', 'distanceM'];

export function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const { snapshot, refreshFriends } = useStore(useAccount().friendsStore);
  const today = useToday();
  const ownSkier = useOwnSkier();
  const skiers = [ownSkier, ...(snapshot?.friends ?? [])];
  const hasFriends = skiers.length > 1;
  const { seasons, season, selectSeason } = useSeasonSelection(skiers);
  const [metric, setMetric] = useState<Metric>('verticalM');
  const [openDialog, setOpenDialog] = useState<'invite' | 'enterCode' | null>(null);

  const invitationButtons = (
    <InvitationButtons
      onInvite={() => setOpenDialog('invite')}
      onEnterCode={() => setOpenDialog('enterCode')}
    />
  );
  const header = (
    <Column gap="md" style={styles.header}>
      <StaleDataBanner />
      {hasFriends && invitationButtons}
      {hasFriends && (
        <SegmentedControl
          label={t('friends.rankBy')}
          options={RANKING_METRICS.map((value) => ({ value, label: t(METRICS[value].labelKey) }))}
          value={metric}
          onChange={setMetric}
        />
      )}
    </Column>
  );
  const emptyState = (
    <SnapshotBoundary blockHeights={[48, 48, 272]}>
      <EmptyState
        icon="account-group-outline"
        title={t('friends.emptyTitle')}
        message={t('friends.empty')}
      >
        {invitationButtons}
      </EmptyState>
    </SnapshotBoundary>
  );

  return (
    <Screen
      isTab
      title={t('tabs.friends')}
      actions={
        hasFriends && <SeasonPicker seasons={seasons} value={season} onChange={selectSeason} />
      }
    >
      <FlatList
        data={hasFriends ? rankSkiers(skiers, season, metric) : []}
        keyExtractor={({ skier }) => skier.id}
        renderItem={({ item, index }) => (
          <RankingRow
            entry={item}
            metric={metric}
            today={today}
            isOwn={item.skier.id === ownSkier.id}
            isFirst={index === 0}
            isLast={index === skiers.length - 1}
            onCompare={(friendId) =>
              router.navigate({ pathname: '/compare/[friendId]', params: { friendId, season } })
            }
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={snapshot && <SentInvitations invitations={snapshot.invitations} />}
        refreshControl={useRefreshControl(refreshFriends)}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
      {openDialog === 'invite' && <InviteDialog onClose={() => setOpenDialog(null)} />}
      {openDialog === 'enterCode' && <EnterCodeDialog onClose={() => setOpenDialog(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
