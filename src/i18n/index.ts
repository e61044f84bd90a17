export type { Language } from './createI18n';
export { I18nProvider, useLanguage } from './I18nProvider';
