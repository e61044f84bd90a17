import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserName } from '../../hooks/useUsers';
import { SelectField, useDisclosure } from '../ui';
import type { FieldInputProps } from './fieldInputProps';
import { UserPickerSheet } from './UserPickerSheet';

export function UserInput({
  label,
  value,
  onChange,
  isRequired,
  error,
}: FieldInputProps<string>): ReactElement {
  const { t } = useTranslation('records');
  const getUserName = useUserName();
  const sheet = useDisclosure();

  return (
    <>
      <SelectField
        label={label}
        isRequired={isRequired}
        error={error}
        value={value && getUserName(value)}
        placeholder={t('picker.chooseUser')}
        onPress={sheet.open}
        onClear={isRequired ? undefined : () => onChange(null)}
      />
      <UserPickerSheet
        isOpen={sheet.isOpen}
        title={label}
        selectedId={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
