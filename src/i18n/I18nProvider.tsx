import { useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import type { LocaleService } from '../services/locale';
import { createI18n, type Language } from './createI18n';

interface I18nProviderProps {
  language: Language | 'system';
  locale: LocaleService;
  children: ReactNode;
}

export function I18nProvider({ language, locale, children }: I18nProviderProps): ReactElement {
  const languageTag = useSyncExternalStore(locale.addListener, locale.getLanguageTag);
  const systemLanguage = languageTag.split('-')[0] === 'cs' ? 'cs' : 'en';
  const resolvedLanguage = language === 'system' ? systemLanguage : language;
  const i18n = useMemo(() => createI18n(resolvedLanguage), [resolvedLanguage]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
