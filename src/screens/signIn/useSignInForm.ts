import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useRuntime } from '../../context/RuntimeContext';
import { signIn, SignInError } from '../../usecases/signIn';
import { formatServerAddress } from '../../utils/formatServerAddress';

export interface SignInValues {
  serverUrl: string;
  systemLogin: string;
  password: string;
}

const FAILURE_FIELDS = {
  invalid_address: 'serverUrl',
  insecure_address: 'serverUrl',
  wrong_credentials: 'password',
} as const;

export type FieldFailure = keyof typeof FAILURE_FIELDS;
type FormFailure = Exclude<SignInError['reason'], FieldFailure>;

interface SignInForm {
  control: Control<SignInValues>;
  isSubmitting: boolean;
  formFailure: FormFailure | undefined;
  isAddressVisible: boolean;
  showAddress: () => void;
  focusField: (name: keyof SignInValues) => void;
  submitForm: () => Promise<void>;
}

function isFieldFailure(reason: string): reason is FieldFailure {
  return reason in FAILURE_FIELDS;
}

/** A field error's `type` is `required` or a `FieldFailure`. */
export function useSignInForm(serverUrl: string, systemLogin: string): SignInForm {
  const runtime = useRuntime();
  const [isAddressVisible, setIsAddressVisible] = useState(serverUrl === '');
  const { control, formState, handleSubmit, setError, setFocus } = useForm<SignInValues>({
    defaultValues: { serverUrl: formatServerAddress(serverUrl), systemLogin, password: '' },
  });

  async function submitValues(values: SignInValues): Promise<void> {
    try {
      await signIn(runtime, values);
    } catch (error) {
      const reason = error instanceof SignInError ? error.reason : 'server_error';
      const fieldName = isFieldFailure(reason) ? FAILURE_FIELDS[reason] : 'root';
      setError(fieldName, { type: reason });
      if (fieldName === 'serverUrl') {
        setIsAddressVisible(true);
      }
    }
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    formFailure: formState.errors.root?.type as FormFailure | undefined,
    isAddressVisible,
    showAddress: () => setIsAddressVisible(true),
    focusField: setFocus,
    submitForm: () => handleSubmit(submitValues)(),
  };
}
