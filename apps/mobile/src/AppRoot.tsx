import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { Provider as StoreProvider } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext, type Services } from './data/services.ts';
import { routeContext } from './route-context.ts';
import { fontSources } from './ui/fonts.ts';
import { colors } from './ui/tokens.ts';

type AppRootProps = {
  services: Services;
  /** Called when the first screen has rendered. */
  onReady?: () => void;
};

export function AppRoot({ services, onReady }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // After a font error, text renders in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  // ExpoRoot contains the safe-area provider.
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StoreProvider store={services.store}>
          <QueryClientProvider client={services.queryClient}>
            <ServicesContext value={services}>
              <ExpoRoot context={routeContext} />
            </ServicesContext>
          </QueryClientProvider>
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
