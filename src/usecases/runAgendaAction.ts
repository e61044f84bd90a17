import type { AgendaAction, BusinessRecord } from '../api/generated';
import { getEntityChanges } from '../repositories/pendingChanges';
import { getRecord } from '../repositories/records';
import type { Account } from '../sync/account';
import { enqueueChange, getChangeTarget, removeChange } from '../sync/queue';

export class ActionNotAvailableError extends Error {
  constructor(actionId: string, recordId: string) {
    super(`The status of record ${recordId} does not allow action ${actionId}`);
  }
}

interface RunAgendaActionInput {
  action: AgendaAction;
  /** The record as the user saw it. The server refuses the action for any other version. */
  baseRecord: BusinessRecord;
}

/** Queues an action, which replaces an earlier request for it that the server refused. */
export function runAgendaAction(
  account: Account,
  { action, baseRecord }: RunAgendaActionInput,
): Promise<void> {
  return account.database.transaction(async transaction => {
    const record = await getRecord(transaction, baseRecord.id);
    if (!record || !action.fromStatuses.includes(record.status)) {
      throw new ActionNotAvailableError(action.id, baseRecord.id);
    }
    const requests = (await getEntityChanges(transaction, [record.id])).filter(
      change => change.kind === 'agendaAction' && change.payload.actionId === action.id,
    );
    // Without `toStatus`, the status check above does not stop a second tap.
    if (!action.toStatus && requests.some(request => request.state !== 'undone')) {
      return;
    }
    for (const refusedRequest of requests.filter(request => request.state === 'undone')) {
      await removeChange(transaction, refusedRequest.id);
    }
    await enqueueChange(transaction, {
      ...getChangeTarget(baseRecord),
      kind: 'agendaAction',
      payload: { actionId: action.id, label: action.label, toStatus: action.toStatus },
      baseRecord,
    });
  });
}
