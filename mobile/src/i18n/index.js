import { createInstance } from 'i18next';
import * as en from './en';
import * as tr from './tr';

const deviceLanguage = () =>
  new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('tr')
    ? 'tr'
    : 'en';

/**
 * Hermes has no Intl.PluralRules. For a bare language code i18next then picks
 * `_one` for 1 and `_other` for the rest, which is right for both languages.
 */
export function createI18n(deviceStorage) {
  const i18n = createInstance();
  i18n.init({
    lng: deviceStorage.read('language') ?? deviceLanguage(),
    fallbackLng: false,
    resources: {
      en: { translation: { ...en } },
      tr: { translation: { ...tr } },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.on('languageChanged', language =>
    deviceStorage.write('language', language),
  );
  return i18n;
}
