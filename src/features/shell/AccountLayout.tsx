import { Stack } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { createFormatter } from '@core/format/formatter';
import { resolveLocale } from '@core/profile/language';
import { AccountStateContext, useAppState } from '@features/common/appContext';
import { FormatterContext } from '@features/common/useFormatter';
import { PendingInvitationPrompt } from '@features/friends/PendingInvitationPrompt';
import { OpenedFilesImporter } from '@features/import/OpenedFiles';
import type { Account } from '@state/account';
import { useColors } from '@ui/theme';

function AccountNavigator({ account }: { account: Account }): ReactNode {
  const colors = useColors();
  const { services, settingsStore } = useAppState();
  const language = useStore(settingsStore, (state) => state.language);
  const units = useStore(account.profileStore, ({ profile }) => profile?.units ?? 'metric');
  const needsSetup = useStore(account.profileStore, ({ profile }) => profile?.displayName === null);
  const formatter = useMemo(
    () => createFormatter(resolveLocale(language, services.device.getLanguageTags()), units),
    [language, services, units],
  );

  return (
    <AccountStateContext value={account}>
      <FormatterContext value={formatter}>
        {/* Dialogs render in the nearest host, which must be inside these contexts. */}
        <Portal.Host>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: colors.background },
            }}
          >
            <Stack.Protected guard={!needsSetup}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="recording" options={{ animation: 'slide_from_bottom' }} />
              <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
            </Stack.Protected>
            <Stack.Protected guard={needsSetup}>
              <Stack.Screen name="profile-setup" />
            </Stack.Protected>
          </Stack>
          {!needsSetup && <PendingInvitationPrompt />}
          {!needsSetup && <OpenedFilesImporter />}
        </Portal.Host>
      </FormatterContext>
    </AccountStateContext>
  );
}

export function AccountLayout(): ReactNode {
  const account = useStore(useAppState().sessionStore, (state) => state.account);
  return account && <AccountNavigator key={account.userId} account={account} />;
}
