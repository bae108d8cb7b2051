import {
  CODE_DIGITS,
  CODE_LIFETIME_MINUTES,
  DEFAULT_LANGUAGE,
  HOUR_MS,
  LANGUAGES,
  MAX_DISTANCE_METRES,
  MAX_OFFER_MS,
  MAX_OFFER_QUANTITY,
  MAX_PASSWORD_LENGTH,
  MAX_PRICE_KRW,
  MAX_SLOTS,
  MAX_STARS,
  MIN_PASSWORD_LENGTH,
} from '@hanip/rules';
import { createInstance } from 'i18next';
import en from '../locales/en.json';
import ko from '../locales/ko.json';
import { useStore } from './store';

// Any text may name these, so that no translation holds a copy of a rule's number.
const limits = {
  codeDigits: CODE_DIGITS,
  codeMinutes: CODE_LIFETIME_MINUTES,
  maxMetres: MAX_DISTANCE_METRES,
  maxOfferHours: MAX_OFFER_MS / HOUR_MS,
  maxPassword: MAX_PASSWORD_LENGTH,
  maxPrice: MAX_PRICE_KRW,
  maxQuantity: MAX_OFFER_QUANTITY,
  maxSlots: MAX_SLOTS,
  maxStars: MAX_STARS,
  minPassword: MIN_PASSWORD_LENGTH,
};

function browserLanguage() {
  const preferred = navigator.languages.map((tag) => tag.split('-')[0]);
  return preferred.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}

const i18n = createInstance();

i18n.init({
  lng: browserLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en }, ko: { translation: ko } },
  // React escapes text itself, so escaping here would only garble names.
  interpolation: { escapeValue: false, defaultVariables: limits },
});

document.documentElement.lang = i18n.language;

// A language that was chosen, now or on an earlier visit, replaces the browser's.
useStore.subscribe(({ language }) => {
  if (!language || language === i18n.language) return;
  i18n.changeLanguage(language);
  document.documentElement.lang = language;
});

// Adds an entry's own texts, given by language, to the shared ones. The shared parts expect
// `frame.name`, `frame.fullName` and `auth.tagline` among them.
export function addTexts(textsByLanguage) {
  for (const [language, texts] of Object.entries(textsByLanguage)) {
    i18n.addResourceBundle(language, 'translation', texts, true);
  }
}

export default i18n;
