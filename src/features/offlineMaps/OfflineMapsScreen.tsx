import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { ProTag } from '@features/paywall/ProTag';
import { useIsPro } from '@features/paywall/useIsPro';
import { useProGate } from '@features/paywall/useProGate';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';

import { PackCard } from './PackCard';
import { useTotalSizeText } from './useTotalSizeText';

function PackList(): ReactNode {
  const { t } = useTranslation();
  const { offlinePacksStore } = useAccount();
  const isPro = useIsPro();
  const packs = useStore(offlinePacksStore, (state) => state.packs);
  const totalSizeText = useTotalSizeText();
  const runWithPro = useProGate();
  const addButtonProps = {
    trailing: <ProTag />,
    onPress: () => runWithPro(() => router.navigate('/offline-maps/add')),
  };

  if (packs.length === 0) {
    return (
      <EmptyState
        icon="tray-arrow-down"
        title={t('offlineMaps.emptyTitle')}
        message={t('offlineMaps.emptyMessage')}
      >
        <Button label={t('offlineMaps.addFirst')} size="primary" {...addButtonProps} />
      </EmptyState>
    );
  }
  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {totalSizeText}
      </AppText>
      {!isPro && <Banner message={t('offlineMaps.proLapsed')} />}
      {packs.map((pack) => (
        <PackCard key={pack.area.id} pack={pack} />
      ))}
      <Button
        label={t('offlineMaps.addAnother')}
        variant="outlined"
        icon="plus"
        {...addButtonProps}
      />
    </>
  );
}

export function OfflineMapsScreen(): ReactNode {
  const { t } = useTranslation();
  const refreshPacks = useStore(useAccount().offlinePacksStore, (state) => state.refreshPacks);
  return (
    <Screen title={t('offlineMaps.title')}>
      <ScreenScrollView onRefresh={refreshPacks}>
        <PackList />
      </ScreenScrollView>
    </Screen>
  );
}
