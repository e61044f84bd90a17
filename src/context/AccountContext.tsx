import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useMemo } from 'react';
import { useSyncScheduler } from '../hooks/useSyncScheduler';
import type { Account } from '../sync/account';
import { createQueryClient } from './queryClient';
import { refetchOnCommit } from './refetchOnCommit';

const AccountContext = createContext<Account | null>(null);

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

/** Keeps `account` in sync. Its own query cache ensures that no result reaches the next user. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactNode {
  const queryClient = useMemo(() => createQueryClient(account.logger), [account]);
  useEffect(() => refetchOnCommit(queryClient, account), [queryClient, account]);
  useSyncScheduler(account);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount needs an AccountProvider above it.');
  }
  return account;
}
