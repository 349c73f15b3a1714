import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Layout';

import { DiscardDialog } from './DiscardDialog';
import type { RouteDraft } from './useRouteDraft';

export function DraftControls({
  draft,
  isEditable,
}: {
  draft: RouteDraft;
  isEditable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Row gap="sm">
      {(draft.steps.length > 0 || draft.savedRoute) && (
        <IconButton
          icon="close"
          label={t('planner.closeRoute')}
          variant="map"
          onPress={draft.hasUnsavedChanges ? () => setIsDialogOpen(true) : draft.closeRoute}
        />
      )}
      {isEditable && (
        <IconButton
          icon="undo-variant"
          label={t('common.undo')}
          variant="map"
          disabled={!draft.canUndo}
          onPress={draft.undoEdit}
        />
      )}
      {isDialogOpen && (
        <DiscardDialog onConfirm={draft.closeRoute} onClose={() => setIsDialogOpen(false)} />
      )}
    </Row>
  );
}
