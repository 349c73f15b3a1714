import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount, useServices } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { Banner } from '@ui/components/Banner';
import { IconBadge } from '@ui/components/IconBadge';
import { SwitchRow } from '@ui/components/SwitchRow';
import { spacing } from '@ui/tokens';

export function HealthExportRow({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { storeName } = useServices().health;
  const { permission, setExportEnabled } = useStore(useAccount().healthStore);
  const toggleExport = useAction(setExportEnabled);
  return (
    <View>
      <SwitchRow
        leading={<IconBadge icon="heart-pulse" />}
        title={t('profile.health.title')}
        subtitle={t('profile.health.detail', { storeName })}
        value={isEnabled}
        onChange={toggleExport.run}
      />
      {(permission === 'denied' || permission === 'unavailable') && (
        <View style={{ marginBottom: spacing.md }}>
          <Banner tone="warning" message={t(`profile.health.${permission}`, { storeName })} />
        </View>
      )}
    </View>
  );
}
