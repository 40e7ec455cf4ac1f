import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import '@/platform/crash-reports';
import { Shell } from '@/platform/shell';
import { useFontsReady } from '@/platform/typography';
import { listenToPushes, useOpenTappedPush } from '@/push/taps';
import { stayInSync } from '@/services/stay-in-sync';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen';

void SplashScreen.preventAutoHideAsync();

const SIGNED_OUT = [
  'auth/index',
  'auth/welcome',
  'auth/sign-in',
  'auth/sign-up',
  'auth/verify-email',
  'auth/forgot-password',
];
const SIGNED_IN = [
  '(tabs)',
  'add-code',
  'appointment/[id]/index',
  'appointment/[id]/reschedule',
  'programme/[id]',
  'message/[id]',
  'account/facilities',
  'account/name-link',
  'account/notifications',
  'account/delete',
];
const SHEETS = ['appointment/[id]/confirm-move', 'appointment/[id]/cancel', 'account/remove-link', 'account/sign-out'];
const AS_SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function RootLayout() {
  const signedIn = useSession(({ token }) => token !== undefined);
  const ready = useFontsReady();
  useOpenTappedPush(signedIn && ready);
  useEffect(() => stayInSync(), []);
  useEffect(() => listenToPushes(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  // A screen that is not allowed leads to the first one that is.
  return (
    <Shell>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          {[...SIGNED_IN, ...SHEETS].map((name) => (
            <Stack.Screen key={name} name={name} options={SHEETS.includes(name) ? AS_SHEET : undefined} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          {SIGNED_OUT.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </Stack>
    </Shell>
  );
}
