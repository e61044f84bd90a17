import type { TFunction } from 'i18next';
import type { SyncStatus } from '../../hooks/useSyncStatus';
import type { BadgeProps } from '../ui';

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
  if (!status.isOnline) {
    return { tone: 'gray', icon: 'cloud-offline-outline', label: t('badge.offline') };
  }
  if (status.isPausedOnCellular) {
    return { tone: 'amber', icon: 'pause-circle-outline', label: t('badge.paused') };
  }
  if (status.isServerUnreachable) {
    return { tone: 'amber', icon: 'cloud-offline-outline', label: t('badge.unreachable') };
  }
  // Later cycles are short and frequent, and showing each would make the badge flicker.
  if (status.lastSyncAt === null) {
    return { tone: 'blue', icon: 'sync-outline', label: t('badge.syncing') };
  }
  return { tone: 'green', icon: 'cloud-done-outline', label: t('badge.synced') };
}
