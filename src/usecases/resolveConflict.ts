import { v4 as createUuid } from 'uuid';
import type { Transaction } from '../database/database';
import { getChange } from '../repositories/pendingChanges';
import type { Account } from '../sync/account';
import { enqueueChange, getChangeTarget, removeChange, replaceChanges } from '../sync/queue';
import { moveUploads } from '../sync/uploadQueue';
import type { Conflict, ConflictSide } from '../types/conflicts';
import { selectWritableFields } from '../utils/fieldRights';
import { flattenPatch, isEmptyPatch, unflattenPatch } from '../utils/recordPatch';
import {
  buildBlankRecord,
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
  requireAgenda,
} from './recordWrites';

async function isResolved(transaction: Transaction, conflict: Conflict): Promise<boolean> {
  return (await getChange(transaction, conflict.changeIds[0])) === null;
}

async function removeEdits(transaction: Transaction, conflict: Conflict): Promise<void> {
  for (const changeId of conflict.changeIds) {
    await removeChange(transaction, changeId);
  }
}

/**
 * Replaces the record's pending edits with one change. It is based on the server version that the
 * user compared, so a later edit by a colleague is a new conflict.
 */
export function resolveConflict(
  account: Account,
  conflict: Conflict,
  choices: Partial<Record<string, ConflictSide | null>>,
): Promise<void> {
  return account.database.transaction(async transaction => {
    if (await isResolved(transaction, conflict)) {
      return;
    }
    const keptFields = conflict.fields.filter(field => {
      const side = choices[field.key] ?? field.preselectedSide;
      if (side === null) {
        throw new Error(`choices has no side for field ${field.key}.`);
      }
      return side === 'mine' && !field.isLocked;
    });
    const patch = unflattenPatch(
      Object.fromEntries(keptFields.map(field => [field.key, field.mine])),
    );
    if (isEmptyPatch(patch)) {
      await removeEdits(transaction, conflict);
      return;
    }
    const agenda = await requireAgenda(transaction, conflict.theirs.agendaId);
    await replaceChanges(
      transaction,
      conflict.changeIds,
      buildUpdateChange(agenda, conflict.theirs, patch),
    );
  });
}

async function recreateRecord(
  transaction: Transaction,
  { record }: Conflict,
  ownerId: string,
): Promise<string> {
  const agenda = await requireAgenda(transaction, record.agendaId);
  const blankRecord = buildBlankRecord(agenda, createUuid(), ownerId);
  await enqueueChange(
    transaction,
    buildCreateChange(
      agenda,
      blankRecord,
      selectWritableFields(agenda, flattenPatch(record), null),
    ),
  );
  await moveUploads(transaction, record.id, getChangeTarget({ ...record, id: blankRecord.id }));
  return blankRecord.id;
}

/** Resolves an edit against a delete. Returns the id of the record that remains, if any. */
export function resolveDeletionConflict(
  account: Account,
  conflict: Conflict,
  side: ConflictSide,
): Promise<string | null> {
  return account.database.transaction(async transaction => {
    if (await isResolved(transaction, conflict)) {
      return null;
    }
    if (conflict.type === 'deletedByMe' && side === 'mine') {
      await replaceChanges(transaction, conflict.changeIds, buildDeleteChange(conflict.theirs));
      return null;
    }
    await removeEdits(transaction, conflict);
    if (side === 'mine') {
      return recreateRecord(transaction, conflict, account.userId);
    }
    return conflict.theirs.deleted ? null : conflict.theirs.id;
  });
}
