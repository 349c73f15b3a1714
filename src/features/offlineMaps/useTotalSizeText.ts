import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { useFormatter } from '@features/common/useFormatter';

export function useTotalSizeText(): string {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const totalSizeBytes = useStore(useAccount().offlinePacksStore, (state) => state.totalSizeBytes);
  return totalSizeBytes === 0
    ? t('offlineMaps.nothingStored')
    : t('offlineMaps.totalSize', { size: formatFileSize(totalSizeBytes).text });
}
