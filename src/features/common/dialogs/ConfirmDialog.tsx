import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/components/Button';

import { useAction } from '../useAction';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Pick<DialogProps, 'title' | 'message' | 'icon' | 'onClose'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when it succeeds, and stays open when it fails. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    dialogProps.onClose();
  });
  return (
    <Dialog {...dialogProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        size="primary"
        isLoading={confirm.isPending}
        onPress={confirm.run}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="text"
        onPress={dialogProps.onClose}
      />
    </Dialog>
  );
}
