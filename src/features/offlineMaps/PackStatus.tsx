import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { OfflinePack } from '@core/offlinePack/types';
import { useAccount } from '@features/common/appContext';
import { useFormatter } from '@features/common/useFormatter';
import { useFormatTimestampDate } from '@features/common/useFormatTimestampDate';
import { useIsOnline } from '@features/common/useIsOnline';
import { AppText } from '@ui/components/AppText';
import { Column } from '@ui/components/Layout';
import { ProgressBar } from '@ui/components/ProgressBar';

function StatusText({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="secondary" color="textSecondary">
      {children}
    </AppText>
  );
}

function DownloadProgress({ areaName }: { areaName: string }): ReactNode {
  const { t } = useTranslation();
  const progress = useStore(useAccount().offlinePacksStore, (state) => state.downloadProgress);
  const percentage = useFormatter().formatPercentage(progress).text;
  return (
    <Column gap="xs">
      <StatusText>{t('offlineMaps.progress', { percentage })}</StatusText>
      <ProgressBar label={areaName} fraction={progress} />
    </Column>
  );
}

export function PackStatus({ pack: { area, installed, state } }: { pack: OfflinePack }): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const formatTimestampDate = useFormatTimestampDate();
  const isOnline = useIsOnline();

  if (state === 'downloading') {
    return <DownloadProgress areaName={area.name} />;
  }
  if (state === 'queued') {
    return (
      <StatusText>{t(isOnline ? 'offlineMaps.queued' : 'offlineMaps.queuedOffline')}</StatusText>
    );
  }
  return (
    installed && (
      <>
        <StatusText>
          {`${formatFileSize(installed.sizeBytes).text} · ${formatTimestampDate(installed.downloadedAt)}`}
        </StatusText>
        {installed.baseMapStatus === 'disabled' && (
          <StatusText>{t('offlineMaps.issues.baseMapMissing')}</StatusText>
        )}
      </>
    )
  );
}
