import { useState, type ReactElement, type ReactNode } from 'react';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  isRequired,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isRequired={isRequired}
      isFocused={isFocused}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}
