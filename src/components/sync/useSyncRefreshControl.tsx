import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useTheme } from '../../theme';

/** Returns the `refreshControl` of a list whose pull to refresh runs a sync cycle. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { services, sync } = useAccount();
  const { colors } = useTheme();
  const { mutate, isPending } = useMutation({ mutationFn: () => sync.syncNow() });
  return (
    <services.RefreshControl
      refreshing={isPending}
      onRefresh={() => mutate()}
      colors={[colors.link]}
      tintColor={colors.textMuted}
      progressBackgroundColor={colors.surface}
    />
  );
}
