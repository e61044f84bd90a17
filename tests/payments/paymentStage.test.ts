import type { Payment } from '../../src/api/generated';
import { findCurrentPayment, getRecordPaymentState } from '../../src/utils/payments';
import { getNewPaymentStage, getStartedPaymentStage } from '../../src/utils/paymentStage';

const AMOUNT = { amountMinor: 12480, currency: 'CZK' };
const REQUEST = { ...AMOUNT, id: 'payment-1', recordId: 'invoice' };
const STARTED: Payment = {
  ...REQUEST,
  state: 'started',
  isUnresolved: false,
  failureReason: null,
  chargedAmountMinor: 0,
  terminalId: 'P400-123',
  terminalRef: null,
  cardLastDigits: null,
  createdBy: 'jana',
  createdAt: '2027-01-09T08:41:00Z',
  refundedAt: null,
};
const UNRESOLVED: Payment = { ...STARTED, state: 'error', isUnresolved: true };
const DECLINED: Payment = { ...STARTED, state: 'declined' };
const APPROVED: Payment = { ...STARTED, state: 'approved', chargedAmountMinor: 12480 };
const PARTIAL: Payment = {
  ...STARTED,
  state: 'error',
  failureReason: 'partial_approval',
  chargedAmountMinor: 100,
};
const REFUNDED: Payment = { ...APPROVED, refundedAt: '2027-01-10T08:00:00Z' };

describe('the stage of a started payment', () => {
  const defaults = { payment: null, isSubmitting: false, isConnected: true, isNotReceived: false };

  test.each([
    ['waiting', 'its request is in transit', { isSubmitting: true, isNotReceived: true }],
    ['waiting', 'the server has started it', { payment: STARTED }],
    ['checking', 'its request got no response', {}],
    ['checking', 'the connection is lost', { payment: STARTED, isConnected: false }],
    ['checking', 'the terminal did not answer', { payment: UNRESOLVED }],
    ['checking', '"not received" cannot be confirmed', { isNotReceived: true, isConnected: false }],
    ['notStarted', 'the server never received it', { isNotReceived: true }],
    ['outcomeUnknown', 'a restore removed it', { payment: STARTED, isNotReceived: true }],
    ['outcomeUnknown', 'it was removed unresolved', { payment: UNRESOLVED, isNotReceived: true }],
    ['declined', 'it was declined before going offline', { payment: DECLINED, isConnected: false }],
    ['partial', 'only part was charged', { payment: PARTIAL }],
    ['refunded', 'its charge was returned', { payment: REFUNDED }],
  ])('is %s when %s', (expectedStage, _condition, state) => {
    expect(getStartedPaymentStage({ ...defaults, ...state })).toBe(expectedStage);
  });
});

describe('the stage of a new payment', () => {
  const defaults = {
    isPaid: false,
    hasRight: true,
    hasTerminal: true,
    amount: AMOUNT,
    quotedAmount: AMOUNT,
    refusal: null,
  };

  test.each([
    ['confirm', {}],
    ['alreadyPaid', { isPaid: true, hasRight: false }],
    ['noRights', { hasRight: false }],
    ['noTerminal', { hasTerminal: false }],
    ['invalidAmount', { amount: null }],
    ['amountChanged', { amount: { ...AMOUNT, amountMinor: 1 } }],
    ['amountChanged', { amount: { ...AMOUNT, currency: 'EUR' } }],
    ['unsentChanges', { refusal: 'unsentChanges' as const }],
  ])('is %s for %j', (expectedStage, state) => {
    expect(getNewPaymentStage({ ...defaults, ...state })).toBe(expectedStage);
  });
});

describe('findCurrentPayment', () => {
  test.each([
    [STARTED, UNRESOLVED, UNRESOLVED],
    [APPROVED, UNRESOLVED, APPROVED],
    [APPROVED, REFUNDED, REFUNDED],
  ])('takes the later copy from the attempt and the feed (%#)', (answered, synced, expected) => {
    const record = { paid: false, payments: [synced] };

    expect(findCurrentPayment(record, { request: REQUEST, payment: answered })?.payment).toBe(
      expected,
    );
  });

  test('finds a pending payment from another phone', () => {
    expect(findCurrentPayment({ paid: false, payments: [STARTED] }, null)?.payment).toBe(STARTED);
  });

  test('ignores payments that allow another attempt', () => {
    expect(findCurrentPayment({ paid: false, payments: [DECLINED, REFUNDED] }, null)).toBeNull();
  });
});

test.each([
  ['pending', null],
  ['paid', APPROVED],
  ['unpaid', DECLINED],
])('a record reads %s from its attempt before the feed arrives', (expectedState, payment) => {
  const record = { paid: false, payments: [] };

  expect(getRecordPaymentState(record, { request: REQUEST, payment })).toBe(expectedState);
});
