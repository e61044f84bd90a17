import type { Agenda, BusinessRecord } from '../api/generated';
import type { SqlReader, Transaction } from '../database/database';
import { getAgenda } from '../repositories/agendas';
import { deleteDraft } from '../repositories/drafts';
import { getDraftFiles } from '../repositories/localFiles';
import { getChangeTarget } from '../sync/queue';
import { enqueueUpload } from '../sync/uploadQueue';
import type { ChangeTarget, NewChange, RecordPatch } from '../types/changes';
import { type FieldErrors, validateRecordInput } from '../utils/fieldValidation';
import { listReferencedIds } from '../utils/recordPatch';

export class RecordValidationError extends Error {
  readonly fieldErrors: FieldErrors;

  constructor(fieldErrors: FieldErrors) {
    super(`Invalid record fields: ${Object.keys(fieldErrors).join(', ')}`);
    this.fieldErrors = fieldErrors;
  }
}

export async function requireAgenda(reader: SqlReader, agendaId: string): Promise<Agenda> {
  const agenda = await getAgenda(reader, agendaId);
  if (!agenda) {
    throw new Error(`Agenda ${agendaId} is not cached.`);
  }
  return agenda;
}

export function requireValidInput(
  agenda: Agenda,
  patch: RecordPatch,
  operation: 'create' | 'update',
): void {
  const fieldErrors = validateRecordInput(agenda, patch, operation);
  if (Object.keys(fieldErrors).length > 0) {
    throw new RecordValidationError(fieldErrors);
  }
}

/** Queues the files of a saved form for `record`, and deletes the form's draft. */
export async function consumeDraft(
  transaction: Transaction,
  draftId: string,
  record: ChangeTarget,
): Promise<void> {
  for (const { attachment } of await getDraftFiles(transaction, draftId)) {
    await enqueueUpload(transaction, 'record', record, attachment);
  }
  await deleteDraft(transaction, draftId);
}

/** The record before its create is applied. */
export function buildBlankRecord(agenda: Agenda, id: string, ownerId: string): BusinessRecord {
  return {
    id,
    agendaId: agenda.id,
    key: '',
    title: '',
    status: agenda.statuses.at(0)?.value ?? '',
    values: {},
    ownerId,
    readerIds: null,
    barcode: null,
    lat: null,
    lng: null,
    paid: false,
    deleted: false,
    version: 0,
    changeSequence: 0,
    updatedAt: new Date().toISOString(),
    updatedBy: ownerId,
    tasks: [],
    attachments: [],
    transfers: [],
    payments: [],
  };
}

export function buildCreateChange(
  agenda: Agenda,
  blankRecord: BusinessRecord,
  { title = '', status, values = {} }: RecordPatch,
): NewChange {
  return {
    ...getChangeTarget({ ...blankRecord, title }),
    kind: 'createRecord',
    payload: {
      agendaId: agenda.id,
      title,
      status: agenda.canEditStatus ? status : undefined,
      values,
    },
    baseRecord: blankRecord,
    createdId: blankRecord.id,
    requiredIds: listReferencedIds(agenda, { values }),
  };
}

export function buildUpdateChange(
  agenda: Agenda,
  baseRecord: BusinessRecord,
  patch: RecordPatch,
): NewChange {
  return {
    ...getChangeTarget({ ...baseRecord, title: patch.title ?? baseRecord.title }),
    kind: 'updateRecord',
    payload: patch,
    baseRecord,
    requiredIds: listReferencedIds(agenda, patch),
  };
}

export function buildDeleteChange(baseRecord: BusinessRecord): NewChange {
  return { ...getChangeTarget(baseRecord), kind: 'deleteRecord', payload: {}, baseRecord };
}
