import type { Account } from '../sync/account';
import { enqueue } from '../sync/queue';
import {
  buildBlankRecord,
  buildCreateChange,
  finishSave,
  requireAgenda,
  requireValidInput,
  type SaveCallback,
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
  onSaved?: SaveCallback,
): Promise<void> {
  return account.database.transaction(async transaction => {
    const agenda = await requireAgenda(transaction, agendaId);
    requireValidInput(agenda, content, 'create');
    await enqueue(
      transaction,
      buildCreateChange(agenda, buildBlankRecord(agenda, id, account.userId), content),
    );
    await finishSave(transaction, draftId, onSaved);
  });
}
