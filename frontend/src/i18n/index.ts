import { type Language, LANGUAGES } from '@rehab-sport/contract';
import { createInstance } from 'i18next';
import { preferredLanguages } from '@/platform/preferred-languages';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const isOurs = (code: string | null): code is Language => LANGUAGES.some((known) => known === code);

export const language: Language = preferredLanguages().find(isOurs) ?? 'en';

const i18n = createInstance();
void i18n.init({
  lng: language,
  resources: { en: { translation: en }, de: { translation: de } },
  initAsync: false,
  // React Native shows text as text.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
