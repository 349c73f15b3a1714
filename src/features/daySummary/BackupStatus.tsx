import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefusalMessage } from '@features/common/getRefusalMessage';
import { useAction } from '@features/common/useAction';
import { useSyncDays } from '@features/logbook/useSyncDays';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';

import { useOpenedDay } from './openedDay/openedDayContext';

export function BackupLabel(): ReactNode {
  const { t } = useTranslation();
  const { state } = useOpenedDay().day.backup;
  const isSynced = state === 'synced';
  return (
    state !== 'refused' && (
      <Row gap="xs">
        <Icon
          name={isSynced ? 'cloud-check-outline' : 'cloud-upload-outline'}
          size={16}
          color="textSecondary"
        />
        <AppText variant="secondary" color="textSecondary">
          {t(isSynced ? 'day.backedUp' : 'logbook.backupPending')}
        </AppText>
      </Row>
    )
  );
}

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
