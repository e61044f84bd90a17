import type { PendingChange } from '../types/changes';
import type { SyncState } from '../types/records';

/** `changes` are those of one record or document that still have a local effect. */
export function getSyncState(changes: readonly PendingChange[]): SyncState {
  if (changes.length === 0) {
    return 'synced';
  }
  if (changes.some(change => change.state === 'conflict')) {
    return 'conflict';
  }
  return changes.every(change => change.state === 'waiting') ? 'pending' : 'failed';
}
