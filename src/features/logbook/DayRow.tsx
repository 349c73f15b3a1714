import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DaySummary } from '@core/day/types';
import { getStartDate } from '@core/season/seasonDays';
import { getRefusalMessage } from '@features/common/getRefusalMessage';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';

import { getDaySubtitle, getDayTitle } from './dayLabels';
import { DayThumbnail } from './DayThumbnail';

export const DayRow = memo(function DayRow({ day }: { day: DaySummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { backup } = day;
  const figures = [
    formatter.formatHeight(day.verticalM).text,
    t('common.runCount', { count: day.runCount }),
    formatter.formatDistance(day.distanceM).text,
  ];
  const date = formatter.formatDate(getStartDate(day), 'weekdayDayMonth');

  return (
    <ListRow
      title={getDayTitle(day, t)}
      onPress={() => router.navigate(`/days/${day.id}`)}
      leading={<DayThumbnail day={day} />}
      trailing={
        backup.state === 'pending' && (
          <View accessible role="img" aria-label={t('logbook.backupPending')}>
            <Icon name="cloud-upload-outline" size={20} color="textSecondary" />
          </View>
        )
      }
    >
      <AppText variant="secondaryStrong">{figures.join(' · ')}</AppText>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {getDaySubtitle(day, date)}
      </AppText>
      {backup.state === 'refused' && (
        <AppText variant="captionStrong" color="error">
          {getRefusalMessage(backup.code, t)}
        </AppText>
      )}
    </ListRow>
  );
});
