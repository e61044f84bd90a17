import { type ApiServer, startApiServer } from '../../dev/stack/apiServer';
import { findFreePort } from '../../dev/stack/ports';
import { runServerCommand } from '../../dev/stack/serverProcess';
import { waitUntil } from '../support/waitUntil';
import { AMOUNT, DELAYED_APPROVAL, setUpPayments } from './paymentFixture';

const RECONCILIATION_SCRIPT = `
from tereno.core.jobs import run_job
from tereno.core.settings import Settings
from tereno.payments.jobs import reconcile_payments
run_job(reconcile_payments, Settings())`;

const { company, createInvoice, signInCashier } = setUpPayments();
let secondServer: ApiServer | undefined;

afterEach(() => secondServer?.stop());

/** Starts another API process on the company's database. */
async function startSecondServer(settings = {}) {
  const environment = { ...company.server.environment, ...settings };
  secondServer = await startApiServer({ environment, port: await findFreePort() });
  return secondServer;
}

/** Runs the periodic job once, with every started payment overdue. */
function reconcilePayments() {
  return runServerCommand(['python', '-c', RECONCILIATION_SCRIPT], {
    ...company.server.environment,
    TERENO_TERMINAL_TIMEOUT_SECONDS: '0.001',
  });
}

test('a double tap charges once', async () => {
  const invoice = await createInvoice();
  const cashier = await signInCashier(invoice);
  await invoice.terminal.setNextResult({ state: 'approved' });

  const refusals = await Promise.all([cashier.takePayment(), cashier.takePayment()]);

  expect(refusals).toEqual([null, null]);
  expect(await invoice.terminal.fetchCharges()).toEqual([AMOUNT]);
});

test('a request replayed after a lost response charges once', async () => {
  const invoice = await createInvoice();
  const cashier = await signInCashier(invoice);
  await invoice.terminal.setNextResult({ state: 'approved' });
  cashier.client.device.transport.failNext('POST /payments', 'dropResponse');
  await cashier.takePayment();

  await cashier.takePayment();

  expect(await cashier.getAttempt()).toMatchObject({ payment: { state: 'approved' } });
  expect(await invoice.terminal.fetchCharges()).toEqual([AMOUNT]);
});

test('20 concurrent attempts from different users charge once', async () => {
  const invoice = await createInvoice();
  const serverUrls = [company.server.url, (await startSecondServer()).url];
  const cashiers = await Promise.all(
    Array.from({ length: 20 }, (_, index) => signInCashier(invoice, serverUrls[index % 2])),
  );

  await Promise.all(cashiers.map(cashier => cashier.takePayment()));

  expect(await invoice.terminal.fetchCharges()).toEqual([AMOUNT]);
});

test('an approval after the timeout charges once and pays the record', async () => {
  const invoice = await createInvoice();
  const server = await startSecondServer({ TERENO_TERMINAL_TIMEOUT_SECONDS: '2' });
  const cashier = await signInCashier(invoice, server.url);
  const colleague = await signInCashier(invoice);
  await invoice.terminal.setNextResult(DELAYED_APPROVAL);
  await cashier.takePayment();
  expect(await cashier.getAttempt()).toMatchObject({
    payment: { state: 'error', isUnresolved: true },
  });

  await invoice.terminal.presentCard();
  await colleague.takePayment();
  await reconcilePayments();

  expect(await company.fetchRecord(invoice.recordId)).toMatchObject({ paid: true });
  expect(await invoice.terminal.fetchCharges()).toEqual([AMOUNT]);
});

test('a server killed before the terminal answers charges once and pays the record', async () => {
  const invoice = await createInvoice();
  const server = await startSecondServer();
  const cashier = await signInCashier(invoice, server.url);
  const colleague = await signInCashier(invoice);
  await invoice.terminal.setNextResult(DELAYED_APPROVAL);
  const interruptedPayment = cashier.takePayment();
  await waitUntil(invoice.terminal.fetchWaitingCount);

  process.kill(server.pid!, 'SIGKILL');
  await interruptedPayment;
  await invoice.terminal.presentCard();
  await colleague.takePayment();
  await reconcilePayments();

  expect(await company.fetchRecord(invoice.recordId)).toMatchObject({ paid: true });
  expect(await invoice.terminal.fetchCharges()).toEqual([AMOUNT]);
});
