import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { LoadingState } from '@features/common/LoadStates';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { ExportAllRow } from '@features/export/ExportAllRow';
import { OfflineMapsRow } from '@features/offlineMaps/OfflineMapsRow';
import { SubscriptionRow } from '@features/paywall/SubscriptionRow';
import { Banner } from '@ui/components/Banner';
import { ListCard } from '@ui/components/Card';
import { IconBadge } from '@ui/components/IconBadge';
import { ListRow } from '@ui/components/ListRow';
import { SectionLabel } from '@ui/components/SectionLabel';
import { spacing } from '@ui/tokens';

import { AccountCard } from './AccountCard';
import { BackupRow } from './BackupRow';
import { DetailsCard } from './DetailsCard';
import { HealthExportRow } from './HealthExportRow';
import { IdentityCard } from './IdentityCard';
import { LanguageRow } from './LanguageRow';
import { UnitsControl } from './UnitsControl';

function MissingProfileState(): ReactNode {
  const { t } = useTranslation();
  const { phase, syncNow } = useStore(useAccount().syncStore);
  return phase === 'syncing' ? (
    <LoadingState blockHeights={[100, 62, 240]} />
  ) : (
    <Banner
      tone="warning"
      message={t('errors.offline')}
      action={{ label: t('common.retry'), onPress: () => syncNow() }}
    />
  );
}

function ProfileSections(): ReactNode {
  const { t } = useTranslation();
  const profile = useStore(useAccount().profileStore, (state) => state.profile);
  if (profile === null) {
    return <MissingProfileState />;
  }
  return (
    <>
      <IdentityCard profile={profile} />
      <ListCard>
        <SubscriptionRow />
      </ListCard>
      <SectionLabel>{t('profile.sections.details')}</SectionLabel>
      <DetailsCard profile={profile} />
      <SectionLabel>{t('profile.sections.settings')}</SectionLabel>
      <ListCard>
        <View style={{ paddingVertical: spacing.md }}>
          <UnitsControl value={profile.units} />
        </View>
        <LanguageRow value={profile.locale} />
        <HealthExportRow isEnabled={profile.healthExport} />
      </ListCard>
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { entitlementStore, syncStore } = useAccount();

  async function refreshAccount(): Promise<void> {
    await Promise.all([
      syncStore.getState().syncNow(),
      entitlementStore.getState().refreshEntitlement(),
    ]);
  }

  return (
    <Screen isTab title={t('tabs.profile')}>
      <ScreenScrollView onRefresh={refreshAccount}>
        <ProfileSections />
        <SectionLabel>{t('profile.sections.data')}</SectionLabel>
        <ListCard>
          <BackupRow />
          <OfflineMapsRow />
          <ListRow
            leading={<IconBadge icon="file-import-outline" />}
            title={t('profile.import')}
            subtitle={t('profile.importDetail')}
            onPress={() => router.navigate('/import')}
          />
          <ExportAllRow />
        </ListCard>
        <SectionLabel>{t('profile.sections.account')}</SectionLabel>
        <AccountCard />
      </ScreenScrollView>
    </Screen>
  );
}
