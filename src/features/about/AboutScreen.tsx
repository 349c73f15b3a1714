import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@features/common/appContext';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { AppText } from '@ui/components/AppText';
import { ListCard, SummaryCard } from '@ui/components/Card';
import { IconBadge } from '@ui/components/IconBadge';
import { Column } from '@ui/components/Layout';
import { ListRow } from '@ui/components/ListRow';
import { Logo } from '@ui/components/Logo';
import { SectionLabel } from '@ui/components/SectionLabel';

import { CreditList } from './CreditList';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().device;
  return (
    <Screen title={t('about.title')}>
      <ScreenScrollView>
        <SummaryCard>
          <Column align="center">
            <Logo size={56} color="onInverse" />
            <AppText variant="screenTitle" color="onInverse">
              Firnline
            </AppText>
            <AppText variant="secondary" color="onInverseSecondary">
              {t('about.version', { appVersion })}
            </AppText>
          </Column>
        </SummaryCard>
        <ListCard>
          <ListRow
            leading={<IconBadge icon="shield-lock-outline" />}
            title={t('about.privacy.title')}
            onPress={() => router.navigate('/about/privacy')}
          />
          <ListRow
            leading={<IconBadge icon="file-document-outline" />}
            title={t('about.terms.title')}
            onPress={() => router.navigate('/about/terms')}
          />
        </ListCard>
        <SectionLabel>{t('about.credits.title')}</SectionLabel>
        <CreditList />
      </ScreenScrollView>
    </Screen>
  );
}
