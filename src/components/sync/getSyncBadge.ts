import type { TFunction } from 'i18next';
import type { SyncStatus } from '../../hooks/useSyncStatus';
import type { BadgeProps } from '../ui';
import { getConnectionProblem } from './getConnectionProblem';

/** Returns the badge of the most severe state that applies. */
export function getSyncBadge(status: SyncStatus, t: TFunction<'sync'>): BadgeProps {
  if (status.failedCount > 0) {
    return {
      tone: 'red',
      icon: 'alert-circle',
      label: t('badge.failed', { count: status.failedCount }),
    };
  }
  if (status.conflictCount > 0) {
    return {
      tone: 'red',
      icon: 'alert-circle',
      label: t('badge.conflicts', { count: status.conflictCount }),
    };
  }
  if (status.waitingCount > 0) {
    return {
      tone: 'gray',
      icon: 'cloud-upload-outline',
      label: t('badge.waiting', { count: status.waitingCount }),
    };
  }
  const problem = getConnectionProblem(status);
  if (problem) {
    return { tone: problem.tone, icon: problem.icon, label: t(`badge.${problem.name}`) };
  }
  // Later cycles are short and frequent, and showing each would make the badge flicker.
  if (status.lastSyncAt === null) {
    return { tone: 'blue', icon: 'sync-outline', label: t('badge.syncing') };
  }
  return { tone: 'green', icon: 'cloud-done-outline', label: t('badge.synced') };
}
