import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/rules/language';

import { en } from './en';
import { fr } from './fr';

// Hermes has no plural rules. Elsewhere, merely loading the polyfill would slow the start.
// eslint-disable-next-line @typescript-eslint/no-require-imports
if (!('PluralRules' in Intl)) require('intl-pluralrules');

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    showSupportNotice: false,
    // React already shows every value as plain text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
