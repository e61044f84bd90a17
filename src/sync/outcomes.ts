import { HttpError, TransportError } from '../api/errors';
import type { BusinessRecord, ChangeResult, ErrorBody } from '../api/generated';
import type { ChangeError, ChangeState, DeliveryState, PendingChange } from '../types/changes';
import { CHANGE_BACKOFF, getBackoffDelay, MAX_ATTEMPTS } from './backoff';
import { getChangeKind } from './changeKinds';
import { type Acknowledgement, UnsendableChangeError } from './changeKinds/changeKind';
import { isRecordChange } from './changeKinds/recordChanges';

interface Failure {
  /** `refused`: a retry cannot help. `transient`: it may. */
  type: 'refused' | 'transient';
  error: ChangeError;
  record?: BusinessRecord | null;
}

export type Outcome = ({ type: 'applied' } & Acknowledgement) | Failure;

/** These concern the session or the connection, not the change. */
const POSTPONING_STATUSES = [401, 426, 429];

function classifyStatus(status: number, body: ErrorBody | null | undefined): Failure {
  // A 4xx without the API's error body comes from a proxy or a captive portal, and decides nothing.
  if (status >= 500 || status === 408 || !body) {
    return { type: 'transient', error: { status, code: 'server_error' } };
  }
  return {
    type: 'refused',
    error: { status, code: body.code, fieldErrors: body.fieldErrors ?? undefined },
  };
}

export function classifyResult(change: PendingChange, result: ChangeResult): Outcome {
  if (result.status === 200) {
    return { type: 'applied', ...result };
  }
  if (change.kind === 'deleteRecord' && (result.record?.deleted || result.status === 404)) {
    // The record is already deleted, so the change counts as applied.
    return { type: 'applied', record: result.record };
  }
  const { type, error } = classifyStatus(result.status, result.error);
  return { type, error: { ...error, edits: result.edits ?? undefined }, record: result.record };
}

/** Returns null when the error says nothing about the change, which then costs no attempt. */
export function classifyError(error: unknown): Failure | null {
  if (error instanceof TransportError) {
    return error.reason === 'timeout'
      ? { type: 'transient', error: { status: null, code: 'timeout' } }
      : null;
  }
  if (error instanceof HttpError) {
    return POSTPONING_STATUSES.includes(error.status)
      ? null
      : classifyStatus(error.status, error.body);
  }
  if (error instanceof UnsendableChangeError) {
    return { type: 'refused', error: { status: null, code: error.code } };
  }
  return { type: 'transient', error: { status: null, code: 'server_error' } };
}

function getRefusedState(change: PendingChange, error: ChangeError): ChangeState {
  if (error.status === 403) {
    return 'undone';
  }
  if (!isRecordChange(change)) {
    return getChangeKind(change.kind).isUndoneOnRefusal ? 'undone' : 'invalid';
  }
  // A server that was restored from a backup may not know the record. That equals a deletion.
  const isEditOfMissingRecord = change.kind === 'updateRecord' && error.status === 404;
  return error.code === 'version_conflict' || isEditOfMissingRecord ? 'conflict' : 'invalid';
}

export function getDeliveryAfterFailure(
  change: PendingChange,
  { type, error }: Failure,
): DeliveryState {
  if (type === 'refused') {
    return {
      state: getRefusedState(change, error),
      attempts: change.attempts,
      nextAttemptAt: null,
      error,
    };
  }
  const attempts = change.attempts + 1;
  return attempts < MAX_ATTEMPTS
    ? {
        state: 'waiting',
        attempts,
        nextAttemptAt: Date.now() + getBackoffDelay(CHANGE_BACKOFF, attempts),
        error,
      }
    : { state: 'failed', attempts, nextAttemptAt: null, error };
}
