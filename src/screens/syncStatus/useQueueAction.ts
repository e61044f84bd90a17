import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import type { Account } from '../../sync/account';

/** Binds a use case that writes to the queue to the account, and reports its failure in a toast. */
export function useQueueAction<Input>(
  runAction: (account: Account, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  return useMutation({
    mutationFn: input => runAction(account, input),
    onError: () => showToast(t('errors.saveFailed'), 'error'),
  });
}
