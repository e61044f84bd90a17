import { getRecord } from '../repositories/records';
import type { Account } from '../sync/account';
import { enqueueChange, getChangeTarget } from '../sync/queue';
import {
  buildBlankRecord,
  buildCreateChange,
  consumeDraft,
  requireAgenda,
  requireValidInput,
} from './recordWrites';

interface CreateRecordInput {
  id: string;
  agendaId: string;
  title: string;
  status?: string;
  values: Record<string, unknown>;
  draftId?: string;
}

/** Rejects with `RecordValidationError` when the input is invalid. */
export function createRecord(
  account: Account,
  { id, agendaId, draftId, ...content }: CreateRecordInput,
): Promise<void> {
  return account.database.transaction(async transaction => {
    // The second tap of a double tap finds the record that the first one created.
    if (await getRecord(transaction, id)) {
      return;
    }
    const agenda = await requireAgenda(transaction, agendaId);
    requireValidInput(agenda, content, 'create');
    await enqueueChange(
      transaction,
      buildCreateChange(agenda, buildBlankRecord(agenda, id, account.userId), content),
    );
    if (draftId) {
      await consumeDraft(
        transaction,
        draftId,
        getChangeTarget({ id, agendaId, title: content.title }),
      );
    }
  });
}
