import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@core/profile/types';
import { useAccount } from '@features/common/appContext';
import { LanguageDialog } from '@features/common/LanguageDialog';
import { useAction } from '@features/common/useAction';
import { LANGUAGE_NAMES } from '@i18n/catalogs';
import { IconBadge } from '@ui/components/IconBadge';
import { ListRow } from '@ui/components/ListRow';

export function LanguageRow({ value }: { value: Language }): ReactNode {
  const { t } = useTranslation();
  const { profileStore } = useAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const changeLanguage = useAction((locale: Language) =>
    profileStore.getState().updateProfile({ locale }),
  );
  return (
    <>
      <ListRow
        leading={<IconBadge icon="translate" />}
        title={t('common.language')}
        subtitle={LANGUAGE_NAMES[value]}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <LanguageDialog
          value={value}
          onChange={changeLanguage.run}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
