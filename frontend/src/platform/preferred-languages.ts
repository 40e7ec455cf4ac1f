import { getLocales } from 'expo-localization';

export const preferredLanguages = () => getLocales().map(({ languageCode }) => languageCode);
