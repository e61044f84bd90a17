import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordTitles } from '../../hooks/useRecords';
import { SelectField, useDisclosure } from '../ui';
import type { FieldInputProps } from './fieldInputProps';
import { RecordPickerSheet } from './RecordPickerSheet';

interface ReferenceInputProps extends FieldInputProps<string> {
  agendaId: string;
}

export function ReferenceInput({
  agendaId,
  label,
  value,
  onChange,
  isRequired,
  error,
}: ReferenceInputProps): ReactElement {
  const { t } = useTranslation('records');
  const { data: titles, isPlaceholderData } = useRecordTitles(value ? [value] : []);
  const title =
    value && titles && !isPlaceholderData ? (titles[value] ?? t('unavailableRecord')) : '';
  const sheet = useDisclosure();

  return (
    <>
      <SelectField
        label={label}
        isRequired={isRequired}
        error={error}
        value={value && title}
        placeholder={t('picker.chooseRecord')}
        onPress={sheet.open}
        onClear={isRequired ? undefined : () => onChange(null)}
      />
      <RecordPickerSheet
        isOpen={sheet.isOpen}
        title={label}
        agendaId={agendaId}
        selectedId={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
