import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCause } from '@core/errors/errorCause';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';
import { Skeleton } from '@ui/components/Skeleton';

export function LoadingState({ blockHeights }: { blockHeights: number[] }): ReactNode {
  const { t } = useTranslation();
  return <Skeleton label={t('common.loading')} blockHeights={blockHeights} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const cause = getErrorCause(error);
  const isOffline = cause === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.failedTitle')}
      message={t(`errors.${cause}`)}
    >
      <Button label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
