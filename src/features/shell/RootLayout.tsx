import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { OpenedFilesProvider } from '@features/import/OpenedFiles';
import { useColors } from '@ui/theme';
import { UiProvider } from '@ui/UiProvider';

import { useIsSignedIn } from './useIsSignedIn';

export function RootLayout(): ReactNode {
  const colors = useColors();
  const isSignedIn = useIsSignedIn();
  return (
    <UiProvider>
      <StatusBar style="auto" />
      <OpenedFilesProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="auth/callback" options={{ animation: 'none' }} />
          </Stack.Protected>
        </Stack>
      </OpenedFilesProvider>
    </UiProvider>
  );
}
