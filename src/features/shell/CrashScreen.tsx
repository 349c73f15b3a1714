import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCause } from '@core/errors/errorCause';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';
import { Column } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';

/** Replaces only the screens. The stores and the location task live outside React and keep running. */
export function CrashScreen({ error, retry }: { error: unknown; retry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const message = t(getErrorCause(error) === 'storageFull' ? 'errors.storageFull' : 'errors.crash');
  return (
    <Column
      fill
      justify="center"
      style={{ padding: spacing.xl, backgroundColor: useColors().background }}
    >
      <EmptyState icon="alert-circle-outline" title={t('errors.failedTitle')} message={message}>
        <Button label={t('common.retry')} size="primary" onPress={() => retry()} />
      </EmptyState>
    </Column>
  );
}
