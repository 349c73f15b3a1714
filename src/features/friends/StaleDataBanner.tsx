import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getLocalDate } from '@core/time/localDate';
import { useAccount, useServices } from '@features/common/appContext';
import { useFormatter } from '@features/common/useFormatter';
import { useIsOnline } from '@features/common/useIsOnline';
import { Banner } from '@ui/components/Banner';

/** States the age of the friends' figures while they cannot be refreshed. */
export function StaleDataBanner(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const { clock } = useServices();
  const { snapshot, refreshError, refreshFriends } = useStore(useAccount().friendsStore);
  if (snapshot === null || (isOnline && refreshError === null)) {
    return null;
  }

  const utcOffsetMin = clock.getUtcOffsetMin(snapshot.fetchedAt);
  const lastUpdate = {
    date: formatter.formatDate(getLocalDate(snapshot.fetchedAt, utcOffsetMin), 'dayMonth'),
    time: formatter.formatClockTime(snapshot.fetchedAt, utcOffsetMin),
  };
  return isOnline ? (
    <Banner
      tone="warning"
      message={t('friends.refreshFailed', lastUpdate)}
      action={{ label: t('common.retry'), onPress: refreshFriends }}
    />
  ) : (
    <Banner icon="cloud-off-outline" message={t('friends.offline', lastUpdate)} />
  );
}
