import type {
  AssetTransfer,
  Attachment,
  BusinessRecord,
  ChangeResult,
  TaskActionRequest,
} from '../api/generated';

/** Holds only what changed. A null value clears its field. */
export interface RecordPatch {
  title?: string;
  status?: string;
  values?: Record<string, unknown>;
}

export interface TaskDecision {
  state: TaskActionRequest['state'];
  comment: string | null;
  targetUserId: string | null;
}

interface ChangePayloads {
  createRecord: RecordPatch & { agendaId: string; title: string; values: Record<string, unknown> };
  updateRecord: RecordPatch;
  deleteRecord: Record<string, never>;
  agendaAction: { actionId: string; label: string; toStatus: string | null };
  taskAction: TaskDecision & { taskId: string; step: string };
  /** The change's `id` and `entityId` are the transfer's `id` and `assetRecordId`. */
  transfer: Omit<AssetTransfer, 'id' | 'assetRecordId'>;
  /** Until the server has the file, `storagePath` is its path in the phone's file store. */
  upload: Attachment;
  createDocument: { folderId: string; attachment: Attachment };
  checkIn: { baseVersion: number; attachment: Attachment };
}

export type ChangeKindName = keyof ChangePayloads;

/**
 * - `waiting`: will be sent.
 * - `failed`: used up its attempts.
 * - `invalid`: was refused and needs a correction.
 * - `conflict`: edits or deletes a record version that is no longer the server's.
 * - `undone`: was refused, has no local effect and blocks nothing. It stays for the user to read.
 */
export type ChangeState = 'waiting' | 'failed' | 'invalid' | 'conflict' | 'undone';

export type RecordEdit = NonNullable<ChangeResult['edits']>[number];

export interface ChangeError {
  /** Null when the server did not answer. */
  status: number | null;
  code: string;
  fieldErrors?: Record<string, string>;
  /** The server's edits since `baseVersion`, for a version conflict. */
  edits?: RecordEdit[];
}

export interface ChangeTarget {
  /** The id of the record or document. */
  entityId: string;
  /** Its name when the change was queued. */
  title: string;
  agendaId?: string | null;
}

interface NewChangeFields extends ChangeTarget {
  /** The idempotency key. Defaults to a new UUID. */
  id?: string;
  /** The record as the user saw it. Its version becomes `baseVersion`. */
  baseRecord?: BusinessRecord | null;
  /** The id of the record, attachment or document that the change creates. */
  createdId?: string | null;
  /** The change waits for earlier changes that create one of these ids, or its `entityId`. */
  requiredIds?: string[];
}

export interface DeliveryState {
  state: ChangeState;
  attempts: number;
  nextAttemptAt: number | null;
  error: ChangeError | null;
}

interface PendingChangeFields extends Required<Omit<NewChangeFields, 'baseRecord'>>, DeliveryState {
  /** The position in the queue. */
  sequence: number;
  baseVersion: number | null;
  createdAt: number;
}

type WithPayload<Fields, Kind extends ChangeKindName> = {
  [Name in Kind]: Fields & { kind: Name; payload: ChangePayloads[Name] };
}[Kind];

export type NewChange<Kind extends ChangeKindName = ChangeKindName> = WithPayload<
  NewChangeFields,
  Kind
>;

export type PendingChange<Kind extends ChangeKindName = ChangeKindName> = WithPayload<
  PendingChangeFields,
  Kind
>;

export type ChangeWithBase<Kind extends ChangeKindName = ChangeKindName> = PendingChange<Kind> &
  Required<Pick<NewChangeFields, 'baseRecord'>>;

export type RecordChangeKindName = 'createRecord' | 'updateRecord' | 'deleteRecord';

export type RecordChange = PendingChange<RecordChangeKindName>;

export type RecordChangeWithBase = ChangeWithBase<RecordChangeKindName>;
