import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../context/AccountContext';
import type { Account } from '../sync/account';
import { useToast } from './ui';

/** Runs a use case that writes to the phone's storage, and reports its failure in a toast. */
export function useLocalWrite<Input = void, Result = void>(
  runUseCase: (account: Account, input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  return useMutation({
    mutationFn: input => runUseCase(account, input),
    onSuccess,
    onError: () => showToast(t('errors.saveFailed'), 'error'),
  });
}
