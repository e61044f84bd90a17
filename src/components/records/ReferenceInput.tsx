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
  const { data: titles } = useRecordTitles(value ? [value] : []);
  const sheet = useDisclosure();

  return (
    <>
      <SelectField
        label={label}
        required={isRequired}
        error={error}
        value={value && titles ? (titles[value] ?? t('unavailableRecord')) : null}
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
