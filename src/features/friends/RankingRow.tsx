import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RankingEntry } from '@core/friends/ranking';
import type { Metric, SharedSeason } from '@core/friends/types';
import { countDaysBetween, type LocalDate } from '@core/time/localDate';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Avatar } from '@ui/components/Avatar';
import { Row } from '@ui/components/Layout';
import { ListCardItem } from '@ui/components/ListCardItem';
import { ListRow } from '@ui/components/ListRow';
import { useIsCompact } from '@ui/theme';
import { spacing } from '@ui/tokens';

import { formatMetric, MISSING_VALUE } from './metrics';

/** Indexed by the age of the latest day, in days. */
const RECENT_ACTIVITY_KEYS = ['friends.skiedToday', 'friends.skiedYesterday'] as const;

interface RankingRowProps {
  entry: RankingEntry;
  metric: Metric;
  today: LocalDate;
  isOwn: boolean;
  isFirst: boolean;
  isLast: boolean;
  onCompare: (friendId: string) => void;
}

function useActivityText(totals: SharedSeason | undefined, today: LocalDate): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!totals) {
    return t('friends.noDays');
  }
  const recentKey = RECENT_ACTIVITY_KEYS[countDaysBetween(totals.lastSkiedDate, today)];
  const lastSkied = recentKey
    ? t(recentKey)
    : t('friends.skiedOn', { date: formatter.formatDate(totals.lastSkiedDate, 'dayMonth') });
  return `${t('common.dayCount', { count: totals.days })} · ${lastSkied}`;
}

export function RankingRow({
  entry: { skier, totals, value, rank },
  metric,
  today,
  isOwn,
  isFirst,
  isLast,
  onCompare,
}: RankingRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const activityText = useActivityText(totals, today);
  return (
    <ListCardItem testID="ranking-row" isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={isOwn ? t('friends.you') : skier.displayName}
        subtitle={activityText}
        hasChevron={false}
        onPress={isOwn ? undefined : () => onCompare(skier.id)}
        leading={
          <Row gap="sm">
            <AppText
              variant="secondaryStrong"
              color="textSecondary"
              align="center"
              style={styles.rank}
            >
              {totals ? rank : MISSING_VALUE}
            </AppText>
            <Avatar
              name={skier.displayName}
              size={isCompact ? 36 : 44}
              variant={isOwn ? 'primary' : 'tonal'}
            />
          </Row>
        }
        trailing={<AppText variant="bodyStrong">{formatMetric(formatter, metric, value)}</AppText>}
      />
    </ListCardItem>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: spacing.lg } });
