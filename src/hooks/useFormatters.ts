import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../utils/formatters';

// Shared between components, so that a list row does not construct its own Intl formats.
const formattersByLanguage = new Map<string, Formatters>();

/** Returns the date and number formatters of the current language. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const { language } = i18n;
  const formatters =
    formattersByLanguage.get(language) ??
    createFormatters(language, i18n.getFixedT(language, 'formats'));
  formattersByLanguage.set(language, formatters);
  return formatters;
}
