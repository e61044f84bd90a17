import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Props of a labelled, controlled input. A null `value` means that it is empty. */
export interface FieldInputProps<Value> {
  label: string;
  value: Value | null;
  onChange: (value: Value | null) => void;
  isRequired?: boolean;
  error?: string;
}

/** Links a text input to the next one of its form. */
export type FocusProps = Pick<
  TextInputProps,
  'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
> & { ref?: Ref<TextInput> };
