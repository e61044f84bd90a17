export { I18nProvider, useLanguage } from './I18nProvider';
