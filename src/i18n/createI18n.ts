// Hermes has no Intl.PluralRules, without which i18next selects the wrong Czech forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/cs.js';
import { createInstance, type i18n } from 'i18next';
import { addNonBreakingSpaces, addTimePreposition } from './czech';
import * as cs from './locales/cs';
import * as en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const resources = { en, cs };

export type Language = keyof typeof resources;

export function createI18n(language: Language): i18n {
  const instance = createInstance().use({
    type: 'postProcessor',
    name: 'czechSpaces',
    process: addNonBreakingSpaces,
  });
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    postProcess: language === 'cs' && 'czechSpaces',
    // Texts are never parsed as markup, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('czechClockTime', addTimePreposition);
  return instance;
}
