import { getLatestAttemptRecordId } from '../../src/repositories/paymentAttempts';
import { dismissPaymentAttempt } from '../../src/usecases/dismissPaymentAttempt';
import { pollPayment } from '../../src/usecases/pollPayment';
import { getRecordPaymentState } from '../../src/utils/payments';
import { waitUntil } from '../support/waitUntil';
import { AMOUNT, DELAYED_APPROVAL, setUpPayments } from './paymentFixture';

const { company, createInvoice, signInCashier } = setUpPayments();
let invoice: Awaited<ReturnType<typeof createInvoice>>;
let cashier: Awaited<ReturnType<typeof signInCashier>>;

beforeEach(async () => {
  invoice = await createInvoice();
  cashier = await signInCashier(invoice);
  await invoice.terminal.setNextResult({ state: 'approved' });
});

async function pollAttempt() {
  const attempt = await cashier.getAttempt();
  return pollPayment(cashier.client.account, attempt!.request.id);
}

test('an approval marks the cached record paid', async () => {
  await cashier.takePayment();

  expect(await cashier.client.getRecord(invoice.recordId)).toMatchObject({ paid: true });
});

test('a queued change of the amount is sent before the payment', async () => {
  const newAmount = { amountMinor: 1999, currency: 'CZK' };
  await cashier.client.updateRecord(invoice.recordId, { values: { amount: 19.99 } });

  await cashier.takePayment(newAmount);

  expect(await invoice.terminal.fetchCharges()).toEqual([newAmount]);
});

test('a change that cannot be sent prevents the payment', async () => {
  await cashier.client.updateRecord(invoice.recordId, { title: 'Corrected title' });
  cashier.client.device.transport.failNext('POST /sync', 503);

  expect(await cashier.takePayment()).toBe('unsentChanges');
  expect(await invoice.terminal.fetchCharges()).toEqual([]);
});

test('a payment withdrawn while changes are being sent never starts', async () => {
  const controller = new AbortController();
  await cashier.client.updateRecord(invoice.recordId, { title: 'Corrected title' });
  cashier.client.device.transport.runBeforeNextResponse('POST /sync', () => controller.abort());

  expect(await cashier.takePayment(AMOUNT, controller.signal)).toBe('notStarted');
  expect(await invoice.terminal.fetchCharges()).toEqual([]);
});

test('an amount changed on the server is fetched instead of charged', async () => {
  cashier.client.device.transport.interceptNext('POST /payments', async send => {
    await company.updateRecord(invoice.recordId, { values: { amount: 200 } });
    return send();
  });

  await cashier.takePayment();

  expect(await cashier.client.getRecord(invoice.recordId)).toMatchObject({
    values: { amount: 200 },
  });
  expect(await invoice.terminal.fetchCharges()).toEqual([]);
});

test.each([
  ['noTerminal', { terminalId: null }],
  ['noRights', { rights: [] }],
])('the refusal %s leaves no attempt', async (expectedRefusal, userFields) => {
  await company.updateUser(cashier.client.account.userId, userFields);

  expect(await cashier.takePayment()).toBe(expectedRefusal);
  expect(await cashier.getAttempt()).toBeNull();
});

test.each(['dropResponse', 'timeout', 504] as const)(
  'the fault %s leaves the outcome unknown',
  async fault => {
    cashier.client.device.transport.failNext('POST /payments', fault);

    expect(await cashier.takePayment()).toBeNull();
    expect(await cashier.getAttempt()).toMatchObject({ payment: null });
  },
);

test('an unanswered attempt gets its true result after a restart', async () => {
  cashier.client.device.transport.failNext('POST /payments', 'dropResponse');
  await cashier.takePayment();

  await cashier.client.restart();
  await pollAttempt();

  expect(await getLatestAttemptRecordId(cashier.client.account.database)).toBe(invoice.recordId);
  expect(await cashier.getAttempt()).toMatchObject({ payment: { state: 'approved' } });
});

test('a repeated request that is refused for lack of rights leaves the outcome unknown', async () => {
  cashier.client.device.transport.failNext('POST /payments', 'dropResponse');
  await cashier.takePayment();
  await company.updateUser(cashier.client.account.userId, { rights: [] });

  expect(await cashier.takePayment()).toBeNull();
  expect(await cashier.getAttempt()).toMatchObject({ payment: null });
});

test('a repeated request for an outdated amount leaves no attempt', async () => {
  cashier.client.device.transport.failNext('POST /payments', 'dropRequest');
  await cashier.takePayment();
  await company.updateRecord(invoice.recordId, { values: { amount: 200 } });

  await cashier.takePayment();

  expect(await cashier.getAttempt()).toBeNull();
});

test('a record that could not be refetched stays paid after its approval is closed', async () => {
  const { client } = cashier;
  client.device.transport.runBeforeNextResponse('POST /payments', () =>
    client.device.setConnection('offline'),
  );
  await cashier.takePayment();

  await dismissPaymentAttempt(client.account, invoice.recordId);

  const record = await client.requireRecord(invoice.recordId);
  expect(getRecordPaymentState(record, await cashier.getAttempt())).toBe('paid');
});

test('a request that never arrived is reported as not received', async () => {
  cashier.client.device.transport.failNext('POST /payments', 'dropRequest');
  await cashier.takePayment();

  expect(await pollAttempt()).toBe('notReceived');
});

test('the payment of a deleted record is not reported as not received', async () => {
  await cashier.takePayment();
  await company.updateRecord(invoice.recordId, { deleted: true });

  await expect(pollAttempt()).rejects.toMatchObject({ status: 404 });
});

test('a delayed poll response does not replace the outcome', async () => {
  await invoice.terminal.setNextResult(DELAYED_APPROVAL);
  const payment = cashier.takePayment();
  await waitUntil(invoice.terminal.fetchWaitingCount);
  const { request } = (await cashier.getAttempt())!;
  cashier.client.device.transport.runBeforeNextResponse(`GET /payments/${request.id}`, async () => {
    await invoice.terminal.presentCard();
    await payment;
  });

  await pollAttempt();

  expect(await cashier.getAttempt()).toMatchObject({ payment: { state: 'approved' } });
});

test('a dismissed decline is followed by a new payment', async () => {
  await invoice.terminal.setNextResult({ state: 'declined' });
  await cashier.takePayment();
  await dismissPaymentAttempt(cashier.client.account, invoice.recordId);
  await invoice.terminal.setNextResult({ state: 'approved' });

  await cashier.takePayment();

  const { payments } = await cashier.client.requireRecord(invoice.recordId);
  expect(payments.map(payment => payment.state)).toEqual(['declined', 'approved']);
});
