// Hermes has no Intl.PluralRules, which i18next's plurals need.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@hanip/rules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import en from '../locales/en.json';
import ko from '../locales/ko.json';

export function deviceLanguage() {
  const preferred = getLocales().map((locale) => locale.languageCode);
  return preferred.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: deviceLanguage(),
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en: { translation: en }, ko: { translation: ko } },
    // Text is never read as markup here, so escaping would only garble names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
