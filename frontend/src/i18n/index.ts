import { type Language, LANGUAGES } from '@rehab-sport/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { remembered } from '@/utils/remembered';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const isOurs = (code: string | null): code is Language => LANGUAGES.some((known) => known === code);

export const language: Language =
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isOurs) ?? 'en';

const i18n = createInstance();
void i18n.init({
  lng: language,
  resources: { en: { translation: en }, de: { translation: de } },
  initAsync: false,
  // React Native shows text as text.
  interpolation: { escapeValue: false },
});

// The language is fixed at launch, and a list asks for the same few texts in every row.
export const t = remembered(i18n.t) as typeof i18n.t;
