import { useFonts } from 'expo-font';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppearanceProvider } from '@/components/AppearanceProvider';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useToastTimeout } from '@/components/ui/ToastOutlet';
import { useRestoredState } from '@/lib/hooks/useRestoredState';
import { fontAssets } from '@/lib/theme/fontAssets';
import { useSessionStore } from '@/store/useSessionStore';

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = useRestoredState() && (areFontsLoaded || fontError !== null);
  const isSignedIn = useSessionStore((state) => state.session !== null);

  useToastTimeout();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
          <DoubleTapGuard />
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Replaces the whole layout, so it brings its own providers. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <KeyboardProvider>
      <AppearanceProvider>
        <Screen>
          <ErrorState onRetry={retry} />
        </Screen>
      </AppearanceProvider>
    </KeyboardProvider>
  );
}
