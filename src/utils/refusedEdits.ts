import type { PendingChange } from '../types/changes';

/** Returns the create or update among `changes` that the server refused and a new edit replaces. */
export function findRefusedEdit(changes: readonly PendingChange[]): PendingChange | undefined {
  return changes.find(
    ({ kind, state }) =>
      state === 'invalid' && (kind === 'createRecord' || kind === 'updateRecord'),
  );
}
