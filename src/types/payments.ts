import type { Payment, PaymentCreate } from '../api/generated';

/** A payment that this phone asked for, kept until the user has seen its outcome. */
export interface PaymentAttempt {
  request: PaymentCreate;
  /** The server's latest answer. While it is null, the request may or may not have arrived. */
  payment: Payment | null;
}

export type PaymentStatus =
  'waiting' | 'checking' | 'approved' | 'partial' | 'refunded' | 'declined' | 'cancelled' | 'error';

/** Why a payment cannot start. */
export type PaymentRefusal =
  'alreadyPaid' | 'invalidAmount' | 'noRights' | 'noTerminal' | 'unsentChanges' | 'notStarted';

/** What the payment screen shows. `outcomeUnknown` is a pending payment that a server restore removed. */
export type PaymentStage =
  PaymentStatus | PaymentRefusal | 'confirm' | 'amountChanged' | 'outcomeUnknown';
