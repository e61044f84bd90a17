import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/ui';
import type { FieldFailure, SignInValues } from './useSignInForm';

interface SignInFieldProps extends Omit<ComponentProps<typeof TextField>, 'label' | 'ref'> {
  control: Control<SignInValues>;
  name: keyof SignInValues;
}

export function SignInField({ control, name, ...inputProps }: SignInFieldProps): ReactElement {
  const { t } = useTranslation('signIn');
  const { field, fieldState } = useController({ control, name, rules: { required: true } });
  const errorType = fieldState.error?.type as FieldFailure | 'required' | undefined;
  const error =
    errorType === 'required' ? t(`required.${name}`) : errorType && t(`failures.${errorType}`);
  return (
    <TextField
      ref={field.ref}
      label={t(`labels.${name}`)}
      value={field.value}
      error={error}
      onChangeText={field.onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...inputProps}
    />
  );
}
