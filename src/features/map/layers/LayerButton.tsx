import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DifficultyConvention } from '@core/area/types';
import { useAccount } from '@features/common/appContext';
import { Dialog } from '@features/common/dialogs/Dialog';
import { useAction } from '@features/common/useAction';
import { useProGate } from '@features/paywall/useProGate';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';

import { LayerPicker } from './LayerPicker';
import { Legend } from './Legend';

export function LayerButton({ convention }: { convention: DifficultyConvention }): ReactNode {
  const { t } = useTranslation();
  const runWithPro = useProGate();
  const setPrefersSatellite = useAction(useAccount().baseMapStore.getState().setPrefersSatellite);
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(isSatellite: boolean): void {
    setIsOpen(false);
    if (isSatellite) {
      runWithPro(() => setPrefersSatellite.run(true));
    } else {
      void setPrefersSatellite.run(false);
    }
  }

  return (
    <>
      <IconButton
        variant="map"
        icon="layers-outline"
        label={t('map.layers.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('map.layers.title')} onClose={() => setIsOpen(false)}>
          <LayerPicker onChange={handleChange} />
          <Legend convention={convention} />
          <Button variant="text" label={t('common.close')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
