import type { BusinessRecord, ChangeResult } from '../../api/generated';
import type { Transaction } from '../../database/database';
import type { ChangeKindName, PendingChange } from '../../types/changes';
import type { CycleContext } from '../account';

/** The server's confirmation that it applied a change. */
export interface Acknowledgement extends Pick<
  ChangeResult,
  'record' | 'previousVersion' | 'version'
> {
  /** Runs in the transaction that removes the change from the queue. */
  store?(transaction: Transaction): Promise<void>;
}

export interface SendContext extends CycleContext {
  reportProgress: (sentBytes: number) => void;
}

export interface ChangeKind<Kind extends ChangeKindName> {
  /** Rejects with `HttpError`, `TransportError` or `UnsendableChangeError`. */
  send(change: PendingChange<Kind>, context: SendContext): Promise<Acknowledgement>;
  /** The local effect. After a lost reply, `record` may already contain it. */
  applyToRecord?(record: BusinessRecord, change: PendingChange<Kind>): BusinessRecord;
  /** Any refusal undoes the change, as a 403 does for every kind. */
  isUndoneOnRefusal?: boolean;
}

/** No retry can succeed, for example because the change's file is missing. */
export class UnsendableChangeError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`The change cannot be sent: ${code}`);
    this.code = code;
  }
}
