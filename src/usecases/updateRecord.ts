import type { Agenda, BusinessRecord } from '../api/generated';
import type { Transaction } from '../database/database';
import { getEntityChanges } from '../repositories/pendingChanges';
import type { Account } from '../sync/account';
import { enqueueChange, getChangeTarget, replaceChanges } from '../sync/queue';
import { mergePatches, selectEditsFrom } from '../sync/recordEdits';
import type { RecordChangeWithBase, RecordPatch } from '../types/changes';
import { selectWritableFields } from '../utils/fieldRights';
import { applyPatch, isEmptyPatch } from '../utils/recordPatch';
import {
  buildCreateChange,
  buildUpdateChange,
  consumeDraft,
  requireAgenda,
  requireValidInput,
} from './recordWrites';

interface UpdateRecordInput {
  /** The record as it was displayed when the form opened. */
  baseRecord: BusinessRecord;
  changes: RecordPatch;
  draftId?: string;
}

/** Replaces a refused change, and the unsent edits behind it, with one that includes `correction`. */
async function fixInvalidEdits(
  transaction: Transaction,
  agenda: Agenda,
  edits: RecordChangeWithBase[],
  { baseRecord, changes: correction }: UpdateRecordInput,
): Promise<void> {
  const [invalidChange] = edits;
  const isCreate = invalidChange.kind === 'createRecord';
  // The form cannot correct a field that has since been removed, made read-only or locked.
  const patch = selectWritableFields(
    agenda,
    mergePatches([...edits.map(edit => edit.payload), correction]),
    isCreate ? null : baseRecord,
  );
  const invalidBase = invalidChange.baseRecord ?? baseRecord;
  const oldestBase = baseRecord.version < invalidBase.version ? baseRecord : invalidBase;
  const buildChange = isCreate ? buildCreateChange : buildUpdateChange;
  await replaceChanges(
    transaction,
    edits.map(edit => edit.id),
    buildChange(agenda, oldestBase, patch),
  );
}

/** Rejects with `RecordValidationError` when the changed values are invalid. */
export function updateRecord(account: Account, input: UpdateRecordInput): Promise<void> {
  const { baseRecord, changes, draftId } = input;
  return account.database.transaction(async transaction => {
    const agenda = await requireAgenda(transaction, baseRecord.agendaId);
    requireValidInput(agenda, changes, 'update');
    const invalidEdits = selectEditsFrom(
      await getEntityChanges(transaction, [baseRecord.id]),
      'invalid',
    );
    if (invalidEdits.length > 0) {
      await fixInvalidEdits(transaction, agenda, invalidEdits, input);
    } else if (!isEmptyPatch(changes)) {
      await enqueueChange(transaction, buildUpdateChange(agenda, baseRecord, changes));
    }
    if (draftId) {
      await consumeDraft(transaction, draftId, getChangeTarget(applyPatch(baseRecord, changes)));
    }
  });
}
