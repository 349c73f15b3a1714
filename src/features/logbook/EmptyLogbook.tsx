import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordButton } from '@features/recording/RecordButton';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';

export function EmptyLogbook(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('logbook.emptyTitle')} message={t('logbook.emptyMessage')}>
      <RecordButton />
      <Button
        variant="outlined"
        label={t('logbook.importFromApp')}
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}
