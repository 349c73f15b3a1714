import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@features/common/useFormatter';
import { TextField } from '@ui/components/TextField';

import type { ProfileForm } from './useProfileForm';

export function NameField({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('profile.name')}
      hint={t('profile.nameHint')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      {...form.nameField}
    />
  );
}

export function WeightField({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('profile.weight')}
      hint={t('profile.weightHint')}
      suffix={useFormatter().units.weight.symbol}
      inputMode="decimal"
      returnKeyType="done"
      {...form.weightField}
    />
  );
}
