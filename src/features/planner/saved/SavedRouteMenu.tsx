import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedRoute } from '@core/plannedRoute/types';
import { useAccount } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { MenuButton } from '@features/common/MenuButton';

import { RouteNameDialog } from './RouteNameDialog';

interface SavedRouteMenuProps {
  route: PlannedRoute;
  onDeleted?: () => void;
}

export function SavedRouteMenu({ route: { id, name }, onDeleted }: SavedRouteMenuProps): ReactNode {
  const { t } = useTranslation();
  const { renameRoute, deleteRoute } = useAccount().plannedRoutesStore.getState();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  function closeDialog(): void {
    setDialog(null);
  }

  return (
    <>
      <MenuButton
        label={t('planner.saved.options', { name })}
        title={name}
        items={[
          {
            icon: 'pencil-outline',
            label: t('common.rename'),
            onPress: () => setDialog('rename'),
          },
          {
            icon: 'trash-can-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setDialog('delete'),
          },
        ]}
      />
      {dialog === 'rename' && (
        <RouteNameDialog
          title={t('planner.saved.renameTitle')}
          initialText={name}
          onSave={(newName) => renameRoute(id, newName)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('planner.saved.deleteTitle')}
          message={t('planner.saved.deleteMessage', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={async () => {
            await deleteRoute(id);
            onDeleted?.();
          }}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
