import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@ui/components/Banner';

export function CachedResultsBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-off-outline"
      message={t('areaSearch.cachedOnly')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
