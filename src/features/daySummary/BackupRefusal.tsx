import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefusalMessage } from '@features/common/getRefusalMessage';
import { useAction } from '@features/common/useAction';
import { useSyncDays } from '@features/logbook/useSyncDays';
import { Banner } from '@ui/components/Banner';

import { useOpenedDay } from './openedDay/openedDayContext';

export function BackupRefusal(): ReactNode {
  const { t } = useTranslation();
  const { backup } = useOpenedDay().day;
  const retry = useAction(useSyncDays());
  return (
    backup.state === 'refused' && (
      <Banner
        tone="error"
        icon={retry.isPending ? 'cloud-sync-outline' : 'cloud-alert-outline'}
        message={getRefusalMessage(backup.code, t)}
        action={{ label: t('common.retry'), onPress: retry.run }}
      />
    )
  );
}
