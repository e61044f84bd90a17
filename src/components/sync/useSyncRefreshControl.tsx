import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useTheme } from '../../theme';

/** Returns the `refreshControl` of a list whose pull to refresh runs a sync cycle. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { services, sync } = useAccount();
  const { colors } = useTheme();
  // Not a mutation: RefreshControl stops unless `refreshing` is set before `onRefresh` returns.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshData(): void {
    setIsRefreshing(true);
    void sync.syncNow().then(() => setIsRefreshing(false));
  }

  return (
    <services.RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      colors={[colors.link]}
      tintColor={colors.textMuted}
      progressBackgroundColor={colors.surface}
    />
  );
}
