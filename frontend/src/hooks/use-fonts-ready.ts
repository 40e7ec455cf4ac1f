import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import extraBold from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

const FONTS = { Inter400: regular, Inter600: semiBold, Inter800: extraBold, ...Ionicons.font };

// They load while the app starts up; `useFonts` would begin after the first render. If one fails, the system's serves.
const fontsSettled = loadAsync(FONTS).catch(() => undefined);

export function useFontsReady() {
  const [ready, setReady] = useState(false);
  useEffect(() => void fontsSettled.then(() => setReady(true)), []);
  return ready;
}
