import type { ReactNode } from 'react';

import type { BackupStatus } from '@core/day/types';
import { AppText } from '@ui/components/AppText';
import { Icon, type IconName } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';

const ICONS: Record<BackupStatus['state'], IconName> = {
  synced: 'cloud-check-outline',
  pending: 'cloud-upload-outline',
  refused: 'cloud-alert-outline',
};

interface BackupLabelProps {
  state: BackupStatus['state'];
  text: string;
}

export function BackupLabel({ state, text }: BackupLabelProps): ReactNode {
  const color = state === 'refused' ? 'error' : 'textSecondary';
  return (
    <Row gap="xs">
      <Icon name={ICONS[state]} size={16} color={color} />
      <AppText variant="secondary" color={color} style={{ flexShrink: 1 }}>
        {text}
      </AppText>
    </Row>
  );
}
