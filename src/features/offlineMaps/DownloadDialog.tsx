import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkiArea } from '@core/area/types';
import { useAccount } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { LoadingState } from '@features/common/LoadStates';
import { useAsyncData } from '@features/common/useAsyncData';
import { useFormatter } from '@features/common/useFormatter';
import { useIsOnline } from '@features/common/useIsOnline';
import { Banner } from '@ui/components/Banner';

interface DownloadDialogProps {
  area: SkiArea;
  onConfirm: (area: SkiArea) => void;
  onClose: () => void;
}

export function DownloadDialog({ area, onConfirm, onClose }: DownloadDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const { offlinePacksStore } = useAccount();
  const isOnline = useIsOnline();
  const { data: sizeBytes, status } = useAsyncData(
    useCallback(
      () => offlinePacksStore.getState().estimateSizeBytes(area),
      [offlinePacksStore, area],
    ),
  );
  return (
    <ConfirmDialog
      icon="tray-arrow-down"
      title={area.name}
      message={t('offlineMaps.downloadMessage')}
      confirmLabel={t('offlineMaps.startDownload')}
      onConfirm={() => onConfirm(area)}
      onClose={onClose}
    >
      {status === 'loading' && <LoadingState blockHeights={[39]} />}
      {sizeBytes !== undefined && (
        <Banner
          icon="cellphone-arrow-down"
          message={t('offlineMaps.estimatedSize', { size: formatFileSize(sizeBytes).text })}
        />
      )}
      {!isOnline && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('offlineMaps.startsOnline')} />
      )}
    </ConfirmDialog>
  );
}
