import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@ui/components/AppText';
import { Column, Row } from '@ui/components/Layout';
import { Touchable } from '@ui/components/Touchable';
import { spacing, touchTargets } from '@ui/tokens';

import { BenefitList } from './BenefitList';
import { PaywallHeader } from './PaywallHeader';
import { PurchaseForm } from './PurchaseForm';
import { useCloseWhenPro } from './useCloseWhenPro';

function LegalLink({ label, href }: { label: string; href: Href }): ReactNode {
  return (
    <Touchable role="link" onPress={() => router.navigate(href)} style={styles.link}>
      <AppText variant="caption" color="textSecondary" style={styles.linkText}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useCloseWhenPro();
  return (
    <Column fill>
      <PaywallHeader />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <BenefitList />
        <Column>
          <PurchaseForm />
          <AppText variant="caption" color="textSecondary" align="center">
            {t('paywall.renewalNote')}
          </AppText>
          <Row justify="center">
            <LegalLink label={t('about.terms.title')} href="/about/terms" />
            <LegalLink label={t('about.privacy.title')} href="/about/privacy" />
          </Row>
        </Column>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  link: {
    minHeight: touchTargets.standard,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  linkText: { textDecorationLine: 'underline' },
});
