import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';

export function LocationOffDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ConfirmDialog
      icon="crosshairs-off"
      title={t('map.locationOffTitle')}
      message={t('map.locationOff')}
      confirmLabel={t('common.openSettings')}
      onConfirm={() => device.openSettings()}
      onClose={onClose}
    />
  );
}
