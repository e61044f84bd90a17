import type { User } from '../api/generated';
import { type Asset, getAssets, getStoppedTransfer } from '../repositories/assets';
import { deleteDraft } from '../repositories/drafts';
import { getCurrentUser } from '../repositories/users';
import type { Account } from '../sync/account';
import { enqueueChanges, getChangeTarget, replaceChanges } from '../sync/queue';
import type { NewChange } from '../types/changes';
import {
  buildTransferRoute,
  findTransferProblem,
  getPlacement,
  type TransferDetails,
} from '../utils/transferRules';

interface TransferInput extends TransferDetails {
  recordIds: readonly string[];
  /** Deleted in the transaction that queues the transfers. */
  draftId?: string;
}

/** Queues one transfer for each asset that can go to the target, and returns their number. */
export function transferAssets(
  account: Account,
  { recordIds, draftId, ...details }: TransferInput,
): Promise<number> {
  return account.database.transaction(async transaction => {
    const user = await getCurrentUser(transaction);
    const assets = await getAssets(transaction, [...new Set(recordIds)]);
    const changes = assets.flatMap(asset => buildTransferChange(asset, user, details) ?? []);
    await enqueueChanges(transaction, changes);
    if (draftId) {
      await deleteDraft(transaction, draftId);
    }
    return changes.length;
  });
}

/** Replaces a stopped transfer with one that starts where the server now has the asset. */
export function confirmTransfer(
  account: Account,
  changeId: string,
  details: TransferDetails,
): Promise<void> {
  return account.database.transaction(async transaction => {
    const user = await getCurrentUser(transaction);
    const stoppedTransfer = await getStoppedTransfer(transaction, changeId);
    const change = stoppedTransfer && buildTransferChange(stoppedTransfer.asset, user, details);
    if (!change) {
      throw new Error(`Change ${changeId} is not a stopped transfer that can go to the target`);
    }
    await replaceChanges(transaction, [changeId], change);
  });
}

/** Returns null for a transfer that the server would refuse. */
function buildTransferChange(
  { record, agenda }: Asset,
  user: User,
  { target, date, note }: TransferDetails,
): NewChange | null {
  const route = buildTransferRoute(getPlacement(record), target);
  if (findTransferProblem(route, agenda, user)) {
    return null;
  }
  const payload = { ...route, date, note: note.trim() || null, createdBy: user.id };
  return { ...getChangeTarget(record), kind: 'transfer', payload };
}
