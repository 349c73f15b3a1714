import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Profile } from '@core/profile/types';
import { Button } from '@ui/components/Button';
import { Card } from '@ui/components/Card';
import { useShowToast } from '@ui/components/Toast';

import { NameField, WeightField } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function DetailsCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const form = useProfileForm(profile, () => {
    Keyboard.dismiss();
    showToast(t('profile.saved'));
  });
  return (
    <Card>
      <NameField form={form} />
      <WeightField form={form} />
      {form.hasEdits && (
        <Button label={t('common.save')} isLoading={form.isSaving} onPress={form.submitForm} />
      )}
    </Card>
  );
}
