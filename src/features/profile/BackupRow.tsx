import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { useIsOnline } from '@features/common/useIsOnline';
import { AppText } from '@ui/components/AppText';
import { IconBadge } from '@ui/components/IconBadge';
import { IconButton } from '@ui/components/IconButton';
import { ListRow } from '@ui/components/ListRow';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const { phase, unsyncedCount, syncNow } = useStore(useAccount().syncStore);
  const isOnline = useIsOnline();

  if (unsyncedCount === 0) {
    return (
      <ListRow
        leading={<IconBadge icon="cloud-check-outline" />}
        title={t('profile.backup.title')}
        subtitle={t('profile.backup.complete')}
      />
    );
  }
  return (
    <ListRow
      leading={<IconBadge icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'} />}
      title={t('profile.backup.title')}
      subtitle={t('profile.backup.unsyncedCount', { count: unsyncedCount })}
      actions={
        <IconButton
          icon="refresh"
          label={t('profile.backup.start')}
          disabled={!isOnline || phase === 'syncing'}
          onPress={() => syncNow()}
        />
      }
    >
      {(!isOnline || phase === 'failed') && (
        <AppText variant="secondaryStrong" color="warning">
          {t(isOnline ? 'profile.backup.failed' : 'errors.offlineTitle')}
        </AppText>
      )}
    </ListRow>
  );
}
