import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '@core/day/title';
import { TextPromptDialog } from '@features/common/dialogs/TextPromptDialog';

interface RouteNameDialogProps {
  title: string;
  initialText: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function RouteNameDialog(props: RouteNameDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextPromptDialog
      {...props}
      isRequired
      label={t('planner.routeName')}
      maxLength={MAX_TITLE_LENGTH}
    />
  );
}
