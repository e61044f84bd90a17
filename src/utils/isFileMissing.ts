import type { PendingChange } from '../types/changes';

/** Whether the file of an upload is gone from the phone, so that no retry can send it. */
export function isFileMissing(change: PendingChange): boolean {
  return change.error?.code === 'file_missing';
}
