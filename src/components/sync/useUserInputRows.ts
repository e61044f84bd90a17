import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../hooks/useAgendas';
import { useFieldErrorMessage } from '../../hooks/useFieldErrorMessage';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { useRecordFields } from '../../hooks/useRecordFields';
import { useRecordTitles } from '../../hooks/useRecords';
import { getAmountCurrency, getStatusLabel, type FieldValues } from '../../utils/recordFields';
import type { UserInput } from './userInput';

export interface UserInputSource {
  agendaId: string | null;
  input: UserInput;
  /** The server's error code per field key. */
  fieldErrors?: Record<string, string>;
}

interface UserInputRow {
  label: string;
  text: string;
  error?: string;
}

const DETAIL_KEYS = ['date', 'note', 'comment', 'fileName', 'caption'] as const;

function useRecordFieldRows({
  agendaId,
  input,
  fieldErrors = {},
}: UserInputSource): UserInputRow[] {
  const { t } = useTranslation('sync');
  const formatField = useFieldFormatter();
  const getErrorMessage = useFieldErrorMessage();
  const { data: agenda } = useAgenda(agendaId);
  const fields = useRecordFields(agenda);

  const values: FieldValues = {
    ...(input.title && { title: input.title }),
    ...(input.status && agenda && { status: getStatusLabel(agenda, input.status) }),
    ...input.values,
  };
  const referenceIds = fields
    .filter(({ type, key }) => type === 'reference' && values[key])
    .map(({ key }) => String(values[key]));
  const options = {
    referenceTitles: useRecordTitles(referenceIds).data,
    currency: getAmountCurrency(values),
  };

  if (agenda === undefined) {
    return [];
  }
  return Object.keys({ ...values, ...fieldErrors }).map(key => {
    const field = fields.find(candidate => candidate.key === key) ?? {
      key,
      type: 'text',
      label: t('input.removedField'),
      maxLength: null,
    };
    return {
      label: field.label,
      text: formatField(field, values[key], options) || t('input.empty'),
      error: fieldErrors[key] && getErrorMessage(fieldErrors[key], field),
    };
  });
}

/** Returns the labelled, formatted values of `source.input`, also those of fields that no longer exist. */
export function useUserInputRows(source: UserInputSource): UserInputRow[] {
  const { t } = useTranslation('sync');
  const formatField = useFieldFormatter();
  const detailRows = DETAIL_KEYS.filter(key => source.input[key]).map(key => ({
    label: t(`input.${key}`),
    text: formatField({ key, type: key === 'date' ? 'date' : 'text' }, source.input[key]),
  }));
  return [...useRecordFieldRows(source), ...detailRows];
}
