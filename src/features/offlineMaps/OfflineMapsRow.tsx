import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@ui/components/IconBadge';
import { ListRow } from '@ui/components/ListRow';

import { useTotalSizeText } from './useTotalSizeText';

export function OfflineMapsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconBadge icon="map-check-outline" />}
      title={t('offlineMaps.title')}
      subtitle={useTotalSizeText()}
      onPress={() => router.navigate('/offline-maps')}
    />
  );
}
