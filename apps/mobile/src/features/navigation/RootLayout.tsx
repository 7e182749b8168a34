import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ToastHost } from '../../ui/ToastHost.tsx';
import { colors } from '../../ui/tokens.ts';
import { useMediaCacheCleanup } from '../media/use-media-cache-cleanup.ts';
import { useNotificationTaps } from '../push/use-notification-taps.ts';
import { useSessionStage } from './use-session-stage.ts';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background, card: colors.background },
};

/** When the stage changes, the stack drops the routes of the old stage and opens the first route of the new one. */
export function RootLayout(): ReactNode {
  const stage = useSessionStage();
  useMediaCacheCleanup();
  useNotificationTaps(stage === 'signedIn');
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={stage === 'signedIn'}>
          <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'signedOut'}>
          <Stack.Screen name="sign-in/index" options={{ animation: 'fade' }} />
          <Stack.Screen name="sign-in/code" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'profileSetup'}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'onboarding'}>
          <Stack.Screen name="onboarding/index" />
          <Stack.Screen name="onboarding/zone" options={{ fullScreenGestureEnabled: false }} />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
