import { getChanges } from '../repositories/pendingChanges';
import type { PendingChange, RecordChange } from '../types/changes';
import type { CycleContext } from './account';
import { getChangeKind, type SingleChangeKindName } from './changeKinds';
import { isRecordChange, sendRecordBatch } from './changeKinds/recordChanges';
import { classifyError, classifyResult, type Outcome } from './outcomes';
import { isOrdered, selectBatch, selectDueChanges } from './pushPlan';
import { storeOutcomes } from './storeOutcomes';

/** Sends one request and stores its outcomes. An error that costs no attempt ends the cycle. */
async function deliverChanges(
  { account }: CycleContext,
  changes: readonly PendingChange[],
  send: () => Promise<Outcome[]>,
): Promise<void> {
  const outcomes = await send().catch((error: unknown) => {
    const failure = classifyError(error);
    if (!failure) {
      throw error;
    }
    account.logger.warn('sync', `Sending ${changes[0].kind} failed`, error);
    // The refusal of a whole batch may concern only one change, so each gets a retry on its own.
    const outcome: Outcome = changes.length > 1 ? { ...failure, type: 'transient' } : failure;
    return changes.map(() => outcome);
  });
  const stoppedChanges = await account.database.transaction(transaction =>
    storeOutcomes(
      transaction,
      changes.map((change, index) => ({ change, outcome: outcomes[index] })),
    ),
  );
  for (const change of stoppedChanges) {
    account.logger.warn(
      'sync',
      `Change ${change.id} (${change.kind}) is ${change.state}`,
      change.error,
    );
    account.sync.activity.setState({ lastStoppedChange: change });
  }
}

function pushBatch(context: CycleContext, batch: readonly RecordChange[]): Promise<void> {
  return deliverChanges(context, batch, async () => {
    const results = await sendRecordBatch(batch, context);
    return batch.map((change, index) => classifyResult(change, results[index]));
  });
}

async function pushSingleChange(
  context: CycleContext,
  change: PendingChange<SingleChangeKindName>,
): Promise<void> {
  const { activity } = context.account.sync;
  const reportProgress = (sentBytes: number): void =>
    activity.setState({ upload: { changeId: change.id, sentBytes } });
  try {
    await deliverChanges(context, [change], async () => [
      {
        type: 'applied',
        ...(await getChangeKind(change.kind).send(change, { ...context, reportProgress })),
      },
    ]);
  } finally {
    activity.setState({ upload: null });
  }
}

/** Sends the next request for the due changes that pass `filter`. Returns false when none is due. */
async function pushNextRequest(
  context: CycleContext,
  filter: (change: PendingChange) => boolean,
): Promise<boolean> {
  const dueChanges = selectDueChanges(await getChanges(context.account.database)).filter(filter);
  const [change] = dueChanges;
  if (!change) {
    return false;
  }
  await (isRecordChange(change)
    ? pushBatch(context, selectBatch(dueChanges.filter(isRecordChange)))
    : pushSingleChange(context, change));
  return true;
}

export function pushNextChanges(context: CycleContext): Promise<boolean> {
  return pushNextRequest(context, isOrdered);
}

export function pushNextUpload(context: CycleContext): Promise<boolean> {
  return pushNextRequest(context, change => !isOrdered(change));
}
