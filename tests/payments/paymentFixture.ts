import { randomUUID } from 'node:crypto';
import { type FakeTerminal, startFakeTerminal } from '../../dev/terminal/fakeTerminal';
import { createTerminalClient } from '../../dev/terminal/terminalClient';
import { getPaymentAttempt } from '../../src/repositories/paymentAttempts';
import { takePayment } from '../../src/usecases/takePayment';
import { setUpTestCompany } from '../support/testCompany';

export const AMOUNT = { amountMinor: 12480, currency: 'CZK' };
/** An approval that waits for `presentCard`, and that Abort cannot prevent. */
export const DELAYED_APPROVAL = {
  state: 'approved',
  delayMs: 600_000,
  isAbortable: false,
} as const;

const FIELD_DEFS = [
  { key: 'amount', label: 'Amount', type: 'number' },
  { key: 'currency', label: 'Currency', type: 'text' },
];

/** Runs the real server against the fake terminal for one test file. */
export function setUpPayments() {
  const environment = {};
  let fakeTerminal: FakeTerminal;
  beforeAll(async () => {
    fakeTerminal = await startFakeTerminal({ port: 0 });
    Object.assign(environment, fakeTerminal.serverEnvironment);
  });
  afterAll(() => fakeTerminal.stop());
  const company = setUpTestCompany({ environment });

  /** Creates an unpaid invoice of `AMOUNT`, and a terminal that only its cashiers use. */
  async function createInvoice() {
    const terminalId = randomUUID();
    const agendaId = await company.createAgenda({ payable: true, fieldDefs: FIELD_DEFS });
    const recordId = await company.createRecord({
      agendaId,
      values: { amount: 124.8, currency: 'CZK' },
    });
    return {
      agendaId,
      recordId,
      terminalId,
      terminal: createTerminalClient(fakeTerminal.url, terminalId),
    };
  }

  async function signInCashier(
    { agendaId, recordId, terminalId }: Awaited<ReturnType<typeof createInvoice>>,
    serverUrl = company.server.url,
  ) {
    const client = company.createClient();
    const rights = [`agenda:${agendaId}:pay`];
    await client.signIn(
      serverUrl,
      await company.createUser({ agendaIds: [agendaId], rights, terminalId }),
    );
    await client.sync();
    return {
      client,
      takePayment: (amount = AMOUNT, signal?: AbortSignal) =>
        takePayment(client.account, { recordId, ...amount }, signal),
      getAttempt: () => getPaymentAttempt(client.account.database, recordId),
    };
  }

  return { company, createInvoice, signInCashier };
}
