import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@features/common/Screen';

import { LegalSection } from './LegalSection';

const SECTIONS = [
  { name: 'storage', icon: 'database-outline' },
  { name: 'location', icon: 'crosshairs-gps' },
  { name: 'friends', icon: 'account-multiple-outline' },
  { name: 'providers', icon: 'map-outline' },
  { name: 'health', icon: 'heart-pulse' },
  { name: 'control', icon: 'shield-lock-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.privacy.title')}>
      <ScreenScrollView>
        {SECTIONS.map(({ name, icon }) => (
          <LegalSection
            key={name}
            icon={icon}
            title={t(`about.privacy.${name}.title`)}
            text={t(`about.privacy.${name}.text`)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
