// Hermes lacks Intl.PluralRules, which i18next needs when it is loaded.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { en } from './en';
import { ro } from './ro';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ro: { translation: ro } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
