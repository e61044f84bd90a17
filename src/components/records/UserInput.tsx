import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserName } from '../../hooks/useUsers';
import { SelectField, useDisclosure } from '../ui';
import type { FieldInputProps } from './fieldInputProps';
import { UserPickerSheet } from './UserPickerSheet';

interface UserInputProps extends FieldInputProps<string> {
  /** Makes null a named choice, such as "No holder". */
  noneLabel?: string;
}

export function UserInput({
  label,
  value,
  onChange,
  isRequired,
  error,
  noneLabel,
}: UserInputProps): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const getUserName = useUserName();
  const sheet = useDisclosure();
  const userName = value && (getUserName(value) ?? t('common:unknownUser'));

  return (
    <>
      <SelectField
        label={label}
        required={isRequired}
        error={error}
        value={userName ?? noneLabel ?? null}
        placeholder={t('picker.chooseUser')}
        onPress={sheet.open}
        onClear={isRequired || noneLabel ? undefined : () => onChange(null)}
      />
      <UserPickerSheet
        isOpen={sheet.isOpen}
        title={label}
        selectedId={value}
        noneLabel={noneLabel}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
