import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { TapGuard } from '@/components/tap-guard';
import { useFontsReady } from '@/hooks/use-fonts-ready';
import { language } from '@/i18n';
import { setUpPage } from '@/platform/page';
import { listenToPushes, useOpenTappedPush } from '@/push/taps';
import '@/services/crash-reports';
import { stayInSync } from '@/services/stay-in-sync';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen';

void SplashScreen.preventAutoHideAsync();
setUpPage(language);

export default function RootLayout() {
  const signedIn = useSession(({ token }) => token !== undefined);
  const ready = useFontsReady();
  useOpenTappedPush(signedIn && ready);
  useEffect(() => listenToPushes(), []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    // Only now, so that what is stored is on screen before the network's modules are loaded.
    return stayInSync();
  }, [ready]);
  if (!ready) return null;

  // A screen that is not allowed leads to the first one that is.
  return (
    <KeyboardProvider>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="auth" />
        </Stack.Protected>
      </Stack>
      <TapGuard />
    </KeyboardProvider>
  );
}
