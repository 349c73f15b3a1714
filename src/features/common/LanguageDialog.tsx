import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '@core/profile/types';
import { LANGUAGE_NAMES } from '@i18n/catalogs';

import { SelectDialog } from './dialogs/SelectDialog';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

interface LanguageDialogProps {
  value: Language;
  onChange: (language: Language) => void;
  onClose: () => void;
}

export function LanguageDialog(props: LanguageDialogProps): ReactNode {
  const { t } = useTranslation();
  return <SelectDialog label={t('common.language')} options={OPTIONS} {...props} />;
}
