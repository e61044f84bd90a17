import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { collectDiagnostics, type Diagnostics } from '../usecases/collectDiagnostics';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useNetworkState } from './useNetwork';

export function useDiagnostics(): UseQueryResult<Diagnostics> {
  const account = useAccount();
  return useDatabaseQuery({
    queryKey: ['diagnostics', useNetworkState()],
    tables: ['feed_state', 'pending_changes'],
    keepsPreviousData: true,
    read: () => collectDiagnostics(account),
  });
}
