import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccessProblem } from '@core/recording/access';
import { useServices } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { Dialog } from '@features/common/dialogs/Dialog';
import { Button } from '@ui/components/Button';
import type { IconName } from '@ui/components/Icon';

const PROBLEM_ICONS: Record<AccessProblem, IconName> = {
  serviceDisabled: 'crosshairs-off',
  permissionDenied: 'map-marker-off-outline',
  approximate: 'map-marker-radius-outline',
};

interface AccessProblemDialogProps {
  problem: AccessProblem;
  onClose: () => void;
}

export function AccessProblemDialog({ problem, onClose }: AccessProblemDialogProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ConfirmDialog
      icon={PROBLEM_ICONS[problem]}
      title={t(`recording.access.${problem}.title`)}
      message={t(`recording.access.${problem}.message`)}
      confirmLabel={t('common.openSettings')}
      onConfirm={() => device.openSettings()}
      onClose={onClose}
    />
  );
}

/** Explains the system's request for background location before it appears. */
export function BackgroundAccessDialog({
  onContinue,
  onSkip,
  onClose,
}: Record<'onContinue' | 'onSkip' | 'onClose', () => void>): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="cellphone-lock"
      title={t('recording.access.background.title')}
      message={t('recording.access.background.message')}
      onClose={onClose}
    >
      <Button
        label={t('recording.access.background.continue')}
        size="primary"
        onPress={onContinue}
      />
      <Button label={t('recording.access.background.skip')} variant="text" onPress={onSkip} />
    </Dialog>
  );
}
