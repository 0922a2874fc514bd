// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import type { Preferences } from '@iptv-player/library';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources, type Language } from '@locales/index';
import { declareLanguage } from './declareLanguage';

const systemLanguage = (): Language =>
  getLocales().find(({ languageCode }) => languageCode === 'tr' || languageCode === 'en')
    ?.languageCode === 'tr'
    ? 'tr'
    : 'en';

void i18next.use(initReactI18next).init({
  resources,
  lng: systemLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (i18next.language === 'tr' ? 'tr' : 'en');

export const applyLanguage = (preference: Preferences['uiLanguage']): void => {
  const language = preference === 'system' ? systemLanguage() : preference;
  if (language !== i18next.language) void i18next.changeLanguage(language);
  declareLanguage(language);
};
