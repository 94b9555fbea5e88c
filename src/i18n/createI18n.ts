import { createInstance, type i18n } from 'i18next';
import en from './locales/en.json';
import ko from './locales/ko.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

/** Returns the interface text: Korean on a Korean device, otherwise English. */
export function createI18n(languageCode: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageCode === 'ko' ? 'ko' : 'en',
    resources: { ko: { translation: ko }, en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
