import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnitSystem } from '@core/profile/types';
import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { AppText } from '@ui/components/AppText';
import { Column } from '@ui/components/Layout';
import { SegmentedControl } from '@ui/components/SegmentedControl';

export function UnitsControl({ value }: { value: UnitSystem }): ReactNode {
  const { t } = useTranslation();
  const { profileStore } = useAccount();
  const changeUnits = useAction((units: UnitSystem) =>
    profileStore.getState().updateProfile({ units }),
  );
  return (
    <Column gap="xs">
      <AppText variant="secondaryStrong">{t('profile.units')}</AppText>
      <SegmentedControl<UnitSystem>
        label={t('profile.units')}
        options={[
          { value: 'metric', label: t('profile.metric') },
          { value: 'imperial', label: t('profile.imperial') },
        ]}
        value={value}
        onChange={changeUnits.run}
      />
    </Column>
  );
}
