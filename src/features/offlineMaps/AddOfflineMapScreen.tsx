import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { SkiArea } from '@core/area/types';
import { AreaSearch } from '@features/areaSearch/AreaSearch';
import { useAccount } from '@features/common/appContext';
import { navigateBack } from '@features/common/navigateBack';
import { Screen } from '@features/common/Screen';
import { useShowToast } from '@ui/components/Toast';

import { DownloadDialog } from './DownloadDialog';
import { useStartDownload } from './useStartDownload';

export function AddOfflineMapScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { offlinePacksStore } = useAccount();
  const startDownload = useStartDownload();
  const [selectedArea, setSelectedArea] = useState<SkiArea | null>(null);

  function selectArea(area: SkiArea): void {
    Keyboard.dismiss();
    if (offlinePacksStore.getState().packs.some((pack) => pack.area.id === area.id)) {
      showToast(t('offlineMaps.alreadyListed'));
      navigateBack();
    } else {
      setSelectedArea(area);
    }
  }

  function confirmDownload(area: SkiArea): void {
    navigateBack();
    startDownload(area);
  }

  return (
    <Screen title={t('offlineMaps.addFirst')}>
      <AreaSearch onSelect={selectArea} />
      {selectedArea && (
        <DownloadDialog
          area={selectedArea}
          onConfirm={confirmDownload}
          onClose={() => setSelectedArea(null)}
        />
      )}
    </Screen>
  );
}
