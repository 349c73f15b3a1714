import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupStatus } from '@core/day/types';
import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { Icon, type IconName } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';

import { useOpenedDay } from './openedDay/openedDayContext';

const STATE_ICONS: Record<BackupStatus['state'], IconName> = {
  synced: 'cloud-check-outline',
  pending: 'cloud-upload-outline',
  refused: 'cloud-alert-outline',
};

const REFUSAL_REASONS: Partial<Record<string, 'tooLarge' | 'invalidTrack'>> = {
  body_too_large: 'tooLarge',
  track_too_large: 'tooLarge',
  invalid_track: 'invalidTrack',
};

export function BackupLabel(): ReactNode {
  const { t } = useTranslation();
  const { state } = useOpenedDay().day.backup;
  const color = state === 'refused' ? 'warning' : 'textSecondary';
  return (
    <Row gap="xs">
      <Icon name={STATE_ICONS[state]} size={16} color={color} />
      <AppText variant="secondary" color={color}>
        {t(`day.backup.${state}`)}
      </AppText>
    </Row>
  );
}

export function BackupRefusal(): ReactNode {
  const { t } = useTranslation();
  const { syncStore } = useAccount();
  const { backup } = useOpenedDay().day;
  const retry = useAction(() => syncStore.getState().syncNow());
  return (
    backup.state === 'refused' && (
      <Banner
        tone="warning"
        icon={retry.isPending ? 'cloud-sync-outline' : undefined}
        message={t(`day.refusal.${REFUSAL_REASONS[backup.code] ?? 'other'}`)}
        action={{ label: t('common.retry'), onPress: retry.run }}
      />
    )
  );
}
