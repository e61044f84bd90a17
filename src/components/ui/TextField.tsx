import { useState, type ReactElement, type ReactNode } from 'react';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends FieldProps, TextInputProps {
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  required,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      required={required}
      isFocused={isFocused}
      disabled={inputProps.editable === false}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}
