import { actOnTask } from '../../api/generated';
import type { SqlReader } from '../../database/database';
import { getChange } from '../../repositories/pendingChanges';
import { getServerRecord } from '../../repositories/records';
import type { PendingChange } from '../../types/changes';
import { findRecordDifferences } from '../../utils/recordDifferences';
import { type ChangeKind, UnsendableChangeError } from './changeKind';

/**
 * The user may have decided on values from their own queued edit, which was then undone. The
 * server cannot detect that, because the record's version is the same.
 */
async function requireMatchingBaseRecord(reader: SqlReader, change: PendingChange): Promise<void> {
  const record = await getServerRecord(reader, change.entityId);
  const baseRecord = (await getChange(reader, change.id))?.baseRecord;
  if (
    record?.version === change.baseVersion &&
    (!baseRecord || findRecordDifferences(baseRecord, record).length > 0)
  ) {
    throw new UnsendableChangeError('version_conflict');
  }
}

export const taskActionKind: ChangeKind<'taskAction'> = {
  isUndoneOnRefusal: true,

  async send(change, { account, signal }) {
    await requireMatchingBaseRecord(account.database, change);
    const { id, payload, baseVersion } = change;
    const { taskId, state, comment, targetUserId } = payload;
    const { data } = await actOnTask({
      client: account.api.client,
      signal,
      path: { id: taskId },
      body: { id, state, comment, targetUserId, recordVersion: baseVersion ?? 0 },
    });
    return data;
  },

  applyToRecord(record, { payload, createdAt }) {
    const { taskId, state, comment, targetUserId } = payload;
    const actedAt = new Date(createdAt).toISOString();
    return {
      ...record,
      tasks: record.tasks.map(task =>
        task.id === taskId && task.state === 'open'
          ? { ...task, state, comment, targetUserId, actedAt }
          : task,
      ),
    };
  },
};
