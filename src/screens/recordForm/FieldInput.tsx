import type { ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import type { Agenda, FieldDef } from '../../api/generated';
import { LocationInput } from '../../components/location/LocationInput';
import { ChoiceInput } from '../../components/records/ChoiceInput';
import type { FocusProps } from '../../components/records/fieldInputProps';
import { ReferenceInput } from '../../components/records/ReferenceInput';
import { UserInput } from '../../components/records/UserInput';
import { BarcodeInput } from '../../components/scan/BarcodeInput';
import { DateField, SwitchRow, TextField } from '../../components/ui';
import { isDateOnly } from '../../utils/dateOnly';
import { locationSchema } from '../../utils/fieldValidation';

const VERBATIM_PROPS: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARD_PROPS: Partial<Record<string, TextInputProps>> = {
  // The iOS decimal pad has no minus sign.
  number: {
    ...VERBATIM_PROPS,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
  phone: { keyboardType: 'phone-pad' },
  email: { ...VERBATIM_PROPS, keyboardType: 'email-address' },
  url: { ...VERBATIM_PROPS, keyboardType: 'url', placeholder: 'https://' },
};

interface FieldInputProps {
  field: FieldDef;
  agenda: Agenda;
  input: unknown;
  error?: string;
  focusProps?: FocusProps;
  onChange: (input: unknown) => void;
}

/** The input that suits the type of `field`. */
export function FieldInput({
  field,
  agenda,
  input,
  error,
  focusProps,
  onChange,
}: FieldInputProps): ReactElement {
  const { label, required } = field;
  const text = typeof input === 'string' ? input : null;
  const inputProps = { label, error, onChange, isRequired: required, value: text };

  switch (field.type) {
    case 'boolean':
      return <SwitchRow isFlush label={label} value={input === true} onChange={onChange} />;
    case 'date':
      return (
        <DateField
          label={label}
          isRequired={required}
          error={error}
          value={text && isDateOnly(text) ? text : null}
          onChange={onChange}
        />
      );
    case 'choice': {
      const options =
        field.key === 'status'
          ? agenda.statuses
          : (field.options ?? []).map(value => ({ value, label: value }));
      return <ChoiceInput {...inputProps} options={options} />;
    }
    case 'user':
      return <UserInput {...inputProps} />;
    case 'reference':
      return <ReferenceInput {...inputProps} agendaId={field.referenceAgendaId ?? agenda.id} />;
    case 'barcode':
      return <BarcodeInput {...inputProps} {...focusProps} />;
    case 'location':
      return <LocationInput {...inputProps} value={locationSchema.safeParse(input).data ?? null} />;
    default:
      return (
        <TextField
          {...KEYBOARD_PROPS[field.type]}
          {...focusProps}
          label={label}
          isRequired={required}
          error={error}
          multiline={field.multiline}
          value={text ?? ''}
          onChangeText={typedText => onChange(typedText || null)}
        />
      );
  }
}
