import { z } from 'zod';

const serviceIdSchema = z.string().regex(/^[A-Za-z0-9]{1,10}$/);

const headerSchema = z.strictObject({
  ProtocolVersion: z.literal('3.0'),
  MessageClass: z.literal('Service'),
  MessageCategory: z.string(),
  MessageType: z.literal('Request'),
  SaleID: z.string().min(1),
  ServiceID: serviceIdSchema,
  POIID: z.string().min(1),
});

const referenceSchema = z.strictObject({
  MessageCategory: z.literal('Payment'),
  SaleID: z.string().min(1),
  ServiceID: serviceIdSchema,
});

const paymentRequestSchema = z.strictObject({
  MessageHeader: headerSchema.extend({ MessageCategory: z.literal('Payment') }),
  PaymentRequest: z.strictObject({
    SaleData: z.strictObject({
      SaleTransactionID: z.strictObject({
        TransactionID: z.string().min(1),
        TimeStamp: z.iso.datetime({ offset: true }),
      }),
    }),
    PaymentTransaction: z.strictObject({
      AmountsReq: z.strictObject({
        Currency: z.string().regex(/^[A-Z]{3}$/),
        RequestedAmount: z.number().positive().lt(100_000_000),
      }),
    }),
  }),
});

const abortRequestSchema = z.strictObject({
  MessageHeader: headerSchema.extend({ MessageCategory: z.literal('Abort') }),
  AbortRequest: z.strictObject({
    AbortReason: z.string().min(1),
    MessageReference: referenceSchema,
  }),
});

const statusRequestSchema = z.strictObject({
  MessageHeader: headerSchema.extend({ MessageCategory: z.literal('TransactionStatus') }),
  TransactionStatusRequest: z.strictObject({ MessageReference: referenceSchema }),
});

/** Strict, so that a field outside the protocol's names and limits fails the tests. */
export const nexoRequestSchema = z.strictObject({
  SaleToPOIRequest: z.union([paymentRequestSchema, abortRequestSchema, statusRequestSchema]),
});

export type MessageHeader = z.output<typeof headerSchema>;
export type PaymentRequest = z.output<typeof paymentRequestSchema>;
export type AbortRequest = z.output<typeof abortRequestSchema>;
export type StatusRequest = z.output<typeof statusRequestSchema>;
