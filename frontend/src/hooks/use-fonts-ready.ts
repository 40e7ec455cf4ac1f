import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import extraBold from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

export function useFontsReady() {
  const [loaded, error] = useFonts({ Inter400: regular, Inter600: semiBold, Inter800: extraBold, ...Ionicons.font });
  return loaded || error !== null;
}
