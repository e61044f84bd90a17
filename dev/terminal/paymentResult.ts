import { z } from 'zod';

/** The body of `PUT /next-payment-result`. */
export const paymentResultSchema = z.strictObject({
  /**
   * `partial` charges half of the amount. `unreachable` is a terminal that is switched off.
   * `timeout` loses the request: there is no response, and TransactionStatus answers NotFound.
   */
  state: z.enum([
    'approved',
    'declined',
    'cancelled',
    'error',
    'partial',
    'unreachable',
    'timeout',
  ]),
  /** How long the cardholder takes. */
  delayMs: z.int().min(0).max(3_600_000).default(0),
  /** When false, Abort has no effect, as after the PIN is entered. */
  isAbortable: z.boolean().default(true),
  /** When true, the connection closes at once while the payment continues on the terminal. */
  dropsConnection: z.boolean().default(false),
  /** Limits the result to one terminal. Without it, the next payment on any terminal takes it. */
  terminalId: z.string().optional(),
});

export type PaymentResultInput = z.input<typeof paymentResultSchema>;
export type PaymentResult = z.output<typeof paymentResultSchema>;

export interface Charge {
  amountMinor: number;
  currency: string;
}
