import type { SyncStatus } from '../../hooks/useSyncStatus';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

interface ConnectionProblem {
  name: 'offline' | 'paused' | 'unreachable';
  tone: Tone;
  icon: IconName;
}

/** Returns what keeps automatic sync from reaching the server, or null. */
export function getConnectionProblem(status: SyncStatus): ConnectionProblem | null {
  if (!status.isOnline) {
    return { name: 'offline', tone: 'gray', icon: 'cloud-offline-outline' };
  }
  if (status.isPausedOnCellular) {
    return { name: 'paused', tone: 'amber', icon: 'pause-circle-outline' };
  }
  if (status.isServerUnreachable) {
    return { name: 'unreachable', tone: 'amber', icon: 'cloud-offline-outline' };
  }
  return null;
}
