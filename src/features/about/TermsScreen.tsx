import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@features/common/Screen';

import { LegalSection } from './LegalSection';

const SECTIONS = [
  { name: 'safety', icon: 'alert-outline' },
  { name: 'accuracy', icon: 'speedometer' },
  { name: 'subscription', icon: 'star-four-points-outline' },
  { name: 'content', icon: 'account-circle-outline' },
] as const;

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.terms.title')}>
      <ScreenScrollView>
        {SECTIONS.map(({ name, icon }) => (
          <LegalSection
            key={name}
            icon={icon}
            title={t(`about.terms.${name}.title`)}
            text={t(`about.terms.${name}.text`)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
