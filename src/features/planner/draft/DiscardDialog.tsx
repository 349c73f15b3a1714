import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';

export function DiscardDialog(props: { onConfirm: () => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('planner.discard.title')}
      message={t('planner.discard.message')}
      confirmLabel={t('planner.discard.confirm')}
      cancelLabel={t('planner.discard.cancel')}
    />
  );
}
