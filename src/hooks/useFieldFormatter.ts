import { useTranslation } from 'react-i18next';

import type { FieldDef } from '../api/generated';
import { isDateOnly } from '../utils/dateOnly';
import { isEmptyValue, locationSchema } from '../utils/fieldValidation';
import { useFormatters } from './useFormatters';
import { useUserName } from './useUsers';

interface FieldFormatOptions {
  referenceTitles?: Record<string, string>;
  /** Formats the field with the key `amount` in this currency. */
  currency?: string;
  hasShortDates?: boolean;
}

export type FieldFormatter = (
  field: Pick<FieldDef, 'key' | 'type'>,
  value: unknown,
  options?: FieldFormatOptions,
) => string;

/** Shows a value of an unknown type, or one that does not match its field's type. */
function toPlainText(value: unknown): string {
  return typeof value === 'object' && value !== null
    ? Object.values(value).map(toPlainText).join(', ')
    : String(value ?? '');
}

/** Returns a function that gives the display text of a field value; an empty value gives ''. */
export function useFieldFormatter(): FieldFormatter {
  const { t } = useTranslation(['records', 'common']);
  const formatters = useFormatters();
  const getUserName = useUserName();

  function formatString(type: string, value: string, options: FieldFormatOptions): string {
    if (type === 'date' && isDateOnly(value)) {
      return options.hasShortDates
        ? formatters.formatShortDate(value)
        : formatters.formatDate(value);
    }
    if (type === 'user') {
      return getUserName(value);
    }
    return type === 'reference'
      ? (options.referenceTitles?.[value] ?? t('unavailableRecord'))
      : value;
  }

  return (field, value, options = {}) => {
    if (isEmptyValue(value)) {
      return '';
    }
    switch (typeof value) {
      case 'string':
        return formatString(field.type, value, options);
      case 'number':
        return field.key === 'amount' && options.currency
          ? formatters.formatAmount(value, options.currency)
          : formatters.formatNumber(value);
      case 'boolean':
        return value ? t('common:yes') : t('common:no');
      default: {
        const location = locationSchema.safeParse(value).data;
        return location ? formatters.formatCoordinates(location) : toPlainText(value);
      }
    }
  };
}
