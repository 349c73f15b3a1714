import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/components/Button';
import { ListCard } from '@ui/components/Card';
import { IconBadge } from '@ui/components/IconBadge';
import { ListRow } from '@ui/components/ListRow';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconBadge icon="information-outline" />}
          title={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
        <ListRow
          leading={<IconBadge icon="logout" />}
          title={t('profile.signOut.button')}
          hasChevron={false}
          onPress={() => setOpenDialog('signOut')}
        />
      </ListCard>
      <Button
        label={t('profile.deleteAccount.button')}
        variant="destructive"
        onPress={() => setOpenDialog('deleteAccount')}
      />
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
}
