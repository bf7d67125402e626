import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import type {Language} from './languages';
import {en} from './locales/en';
import {es} from './locales/es';
import {fr} from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React renders strings as text, so there is no markup to escape.
    interpolation: {escapeValue: false},
    resources: {
      en: {translation: en},
      es: {translation: es},
      fr: {translation: fr},
    },
  });
  return instance;
}
