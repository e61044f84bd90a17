import type { Transaction } from '../database/database';
import { deleteChanges, getChange } from '../repositories/pendingChanges';
import type { PendingChange } from '../types/changes';
import type { Acknowledgement } from './changeKinds/changeKind';
import { getDeliveryAfterFailure, type Outcome } from './outcomes';
import { applyOwnVersion, updateDelivery } from './queue';
import { refreshRecords, storeServerRecords } from './recordCache';
import { removeUploads } from './uploadQueue';

interface SentChange {
  change: PendingChange;
  outcome: Outcome;
}

async function acknowledgeChange(
  transaction: Transaction,
  change: PendingChange,
  acknowledgement: Acknowledgement,
): Promise<void> {
  await deleteChanges(transaction, [change.id]);
  await acknowledgement.store?.(transaction);
  // Not when the delete is queued: a refused one must leave the record with its files.
  if (change.kind === 'deleteRecord') {
    await removeUploads(transaction, change.entityId);
  }
  await applyOwnVersion(transaction, change.entityId, acknowledgement);
}

/** Applies the outcomes of one request to the queue and the cache. Returns the changes it stopped. */
export async function storeOutcomes(
  transaction: Transaction,
  sentChanges: readonly SentChange[],
): Promise<PendingChange[]> {
  const stoppedChanges: PendingChange[] = [];
  for (const { change, outcome } of sentChanges) {
    if (outcome.type === 'applied') {
      await acknowledgeChange(transaction, change, outcome);
      continue;
    }
    // The user may have discarded the change while its request was running.
    const currentChange = await getChange(transaction, change.id);
    if (currentChange?.state === 'waiting') {
      const delivery = getDeliveryAfterFailure(currentChange, outcome);
      await updateDelivery(transaction, currentChange, delivery);
      if (delivery.state !== 'waiting') {
        stoppedChanges.push({ ...currentChange, ...delivery });
      }
    }
  }

  const appliedWithoutRecord = sentChanges.filter(
    ({ outcome }) => outcome.type === 'applied' && !outcome.record,
  );
  await refreshRecords(
    transaction,
    appliedWithoutRecord.map(({ change }) => change.entityId),
  );
  await storeServerRecords(
    transaction,
    sentChanges.flatMap(({ outcome }) => outcome.record ?? []),
  );
  return stoppedChanges;
}
