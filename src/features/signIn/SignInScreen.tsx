import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppState } from '@features/common/appContext';
import { FocusedStatusBar } from '@features/common/FocusedStatusBar';
import { LanguageDialog } from '@features/common/LanguageDialog';
import { useAction } from '@features/common/useAction';
import { LANGUAGE_NAMES } from '@i18n/catalogs';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { Icon } from '@ui/components/Icon';
import { Column } from '@ui/components/Layout';
import { Logo } from '@ui/components/Logo';
import { illustrationColors, spacing } from '@ui/tokens';

import { MountainBackdrop } from './MountainBackdrop';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sessionStore, settingsStore } = useAppState();
  const { language, selectLanguage } = useStore(settingsStore);
  const session = useStore(sessionStore);
  const signIn = useAction(session.signIn);
  const completeSignIn = useAction(session.completeSignIn);
  const changeLanguage = useAction(selectLanguage);
  const [isLanguageDialogOpen, setIsLanguageDialogOpen] = useState(false);

  // The redirect arrives as a link on Android, and after the system killed the app.
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  const handleRedirect = useEffectEvent(completeSignIn.run);
  useEffect(() => {
    if (code && state) {
      void handleRedirect({ code, state });
    }
  }, [code, state]);

  return (
    <Column fill style={styles.screen}>
      <FocusedStatusBar style="light" />
      <Column fill>
        <MountainBackdrop />
        <Column align="center" justify="center" style={[styles.brand, { paddingTop: insets.top }]}>
          <Logo size={84} color="onInverse" />
          <AppText role="heading" variant="figureHeadline" color="onInverse">
            Firnline
          </AppText>
          <AppText color="onInverse" align="center" style={styles.tagline}>
            {t('signIn.tagline')}
          </AppText>
        </Column>
      </Column>
      <Column gap="md" style={[styles.actions, { paddingBottom: insets.bottom + spacing.xl }]}>
        {session.isExpired && (
          <AppText role="alert" variant="secondary" color="onInverseSecondary" align="center">
            {t('signIn.expired')}
          </AppText>
        )}
        <Button
          label={t('signIn.button')}
          variant="inverse"
          size="primary"
          isLoading={signIn.isPending || completeSignIn.isPending}
          onPress={() => signIn.run()}
        />
        <Button
          label={LANGUAGE_NAMES[language]}
          aria-label={`${t('common.language')}: ${LANGUAGE_NAMES[language]}`}
          variant="inverseText"
          icon="translate"
          trailing={<Icon name="chevron-down" size={20} color="onInverse" />}
          onPress={() => setIsLanguageDialogOpen(true)}
        />
      </Column>
      {isLanguageDialogOpen && (
        <LanguageDialog
          value={language}
          onChange={changeLanguage.run}
          onClose={() => setIsLanguageDialogOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: illustrationColors.ridges[2] },
  brand: { height: '56%', paddingHorizontal: spacing.xl },
  tagline: { marginTop: spacing.xs },
  actions: { padding: spacing.xl },
});
