import { useTranslation } from 'react-i18next';

import type { FieldDef } from '../api/generated';

const TRANSLATED_CODES = [
  'required',
  'too_long',
  'invalid_number',
  'ambiguous_number',
  'invalid_date',
  'invalid_choice',
  'invalid_phone',
  'invalid_email',
  'invalid_url',
  'invalid_location',
  'read_only',
  'unknown_field',
  'unknown_user',
  'unknown_reference',
] as const;

type FieldErrorFormatter = (
  errorCode: string,
  field: Pick<FieldDef, 'label' | 'maxLength'>,
) => string;

/** Returns a function that translates a field error code of the app or the server. */
export function useFieldErrorMessage(): FieldErrorFormatter {
  const { t } = useTranslation('recordForm');
  return (errorCode, { label, maxLength }) => {
    if (errorCode === 'too_long' && !maxLength) {
      return t('errors.too_long_unknown_limit');
    }
    const key = TRANSLATED_CODES.find(code => code === errorCode) ?? 'invalid_value';
    return t(`errors.${key}`, { label, maxLength: maxLength ?? '' });
  };
}
