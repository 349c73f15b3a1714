import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { SkiArea } from '@core/area/types';
import { getPackIssue } from '@core/offlinePack/packIssue';
import type { OfflinePack } from '@core/offlinePack/types';
import { useAccount } from '@features/common/appContext';
import { useFormatter } from '@features/common/useFormatter';
import { ProTag } from '@features/paywall/ProTag';
import { useIsPro } from '@features/paywall/useIsPro';
import { Button } from '@ui/components/Button';

import { DownloadDialog } from './DownloadDialog';
import { useStartDownload } from './useStartDownload';

const STATUS_ICONS = {
  queued: 'clock-outline',
  downloading: 'progress-download',
  ready: 'check-circle-outline',
  update: 'update',
  retry: 'alert-circle-outline',
} as const;

function PackStatusButton({ pack }: { pack: OfflinePack }): ReactNode {
  const { t } = useTranslation();
  const { formatPercentage } = useFormatter();
  const progress = useStore(useAccount().offlinePacksStore, (state) => state.downloadProgress);
  const status = pack.state === 'failed' ? 'retry' : (getPackIssue(pack)?.action ?? pack.state);
  const percentage = formatPercentage(progress).text;
  return (
    <Button
      variant="outlined"
      icon={STATUS_ICONS[status]}
      label={status === 'downloading' ? percentage : t(`offlineMaps.buttonStatus.${status}`)}
      aria-label={status === 'downloading' ? t('offlineMaps.progress', { percentage }) : undefined}
      onPress={() => router.navigate('/offline-maps')}
      style={styles.button}
    />
  );
}

export function DownloadButton({ area }: { area: SkiArea }): ReactNode {
  const { t } = useTranslation();
  const { offlinePacksStore } = useAccount();
  const isPro = useIsPro();
  const pack = useStore(offlinePacksStore, ({ packs }) =>
    packs.find((candidate) => candidate.area.id === area.id),
  );
  const startDownload = useStartDownload();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      {pack ? (
        <PackStatusButton pack={pack} />
      ) : (
        <Button
          variant="outlined"
          icon="tray-arrow-down"
          label={t('offlineMaps.download')}
          aria-label={t('offlineMaps.download')}
          trailing={<ProTag />}
          onPress={() => (isPro ? setIsDialogOpen(true) : startDownload(area))}
          style={styles.button}
        />
      )}
      {isDialogOpen && (
        <DownloadDialog
          area={area}
          onConfirm={startDownload}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
