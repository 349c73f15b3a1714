import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@ui/components/IconButton';

import { navigateBack } from './navigateBack';

export function MapBackButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton variant="map" icon="arrow-left" label={t('common.back')} onPress={navigateBack} />
  );
}
