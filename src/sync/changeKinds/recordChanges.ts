import { type BusinessRecord, type ChangeResult, pushChanges } from '../../api/generated';
import type { PendingChange, RecordChange } from '../../types/changes';
import { applyPatch } from '../../utils/recordPatch';
import type { CycleContext } from '../account';

const OPERATIONS = {
  createRecord: 'create',
  updateRecord: 'update',
  deleteRecord: 'delete',
} as const;

export function isRecordChange<Change extends PendingChange>(
  change: Change,
): change is Change & RecordChange {
  return change.kind in OPERATIONS;
}

export function applyRecordChange(record: BusinessRecord, change: RecordChange): BusinessRecord {
  if (change.kind === 'deleteRecord') {
    const isRefused = change.state === 'conflict' || change.state === 'invalid';
    return isRefused ? record : { ...record, deleted: true };
  }
  if (change.kind === 'createRecord' && record.version > 0) {
    // The reply was lost, and a pull has delivered the created record.
    return record;
  }
  // An edit keeps a record that the server has removed on screen, until the user decides.
  return {
    ...applyPatch(record, change.payload),
    deleted: false,
    updatedAt: new Date(change.createdAt).toISOString(),
  };
}

/** Returns one result for each change, in the order of `changes`. */
export async function sendRecordBatch(
  changes: readonly RecordChange[],
  { account, signal }: CycleContext,
): Promise<ChangeResult[]> {
  const { data } = await pushChanges({
    client: account.api.client,
    signal,
    body: {
      changes: changes.map(change => ({
        id: change.id,
        entity: 'record',
        entityId: change.entityId,
        op: OPERATIONS[change.kind],
        baseVersion: change.baseVersion ?? 0,
        payload: { ...change.payload },
      })),
    },
  });
  if (changes.some((change, index) => data.results.at(index)?.id !== change.id)) {
    throw new Error('The results of POST /sync do not match its changes.');
  }
  return data.results;
}
