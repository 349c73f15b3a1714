import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Profile } from '@core/profile/types';
import { useAccount } from '@features/common/appContext';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { Card, ListCard, SummaryCard } from '@ui/components/Card';
import { Column, Row } from '@ui/components/Layout';
import { Logo } from '@ui/components/Logo';

import { HealthExportRow } from './HealthExportRow';
import { NameField, WeightField } from './ProfileFields';
import { SignOutDialog } from './SignOutDialog';
import { UnitsControl } from './UnitsControl';
import { useProfileForm } from './useProfileForm';

function SetupForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const form = useProfileForm(profile);
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);
  return (
    <ScreenScrollView>
      <SummaryCard>
        <Row gap="lg">
          <Logo size={48} color="onInverse" />
          <Column fill>
            <AppText variant="title" color="onInverse">
              {t('profile.setup.heading')}
            </AppText>
            <AppText variant="secondary" color="onInverseSecondary">
              {t('profile.setup.detail')}
            </AppText>
          </Column>
        </Row>
      </SummaryCard>
      <Card>
        <NameField form={form} />
        <UnitsControl value={profile.units} />
        <WeightField form={form} />
      </Card>
      <ListCard>
        <HealthExportRow isEnabled={profile.healthExport} />
      </ListCard>
      <Column style={{ marginBottom: insets.bottom }}>
        <Button
          label={t('profile.setup.continue')}
          variant="accent"
          size="primary"
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
        <Button
          label={t('profile.signOut.button')}
          variant="text"
          onPress={() => setIsSignOutDialogOpen(true)}
        />
      </Column>
      {isSignOutDialogOpen && <SignOutDialog onClose={() => setIsSignOutDialogOpen(false)} />}
    </ScreenScrollView>
  );
}

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useStore(useAccount().profileStore, (state) => state.profile);
  return (
    <Screen isTab title={t('profile.setup.title')}>
      {profile && <SetupForm profile={profile} />}
    </Screen>
  );
}
