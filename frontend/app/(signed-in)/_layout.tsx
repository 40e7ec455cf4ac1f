import { Stack } from 'expo-router';

const AS_SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** The root layout shows this folder only to someone who is signed in. */
export default function SignedInLayout() {
  return (
    <Stack screenOptions={({ route }) => ({ headerShown: false, ...(route.name.startsWith('(sheets)/') && AS_SHEET) })}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
