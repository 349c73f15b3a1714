import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@features/common/navigateBack';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="Firnline">
      <ScreenScrollView>
        <EmptyState
          icon="sign-direction"
          title={t('errors.unknownLinkTitle')}
          message={t('errors.unknownLink')}
        >
          <Button label={t('common.close')} size="primary" onPress={navigateBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
