import type { PaymentResultInput } from '../../dev/terminal/paymentResult';
import { createTerminalClient, type TerminalClient } from '../../dev/terminal/terminalClient';
import { test as base, expect } from './fixtures';
import type { MainSystem } from './mainSystem';
import type { Phone } from './phone';

export const INVOICE_CHARGE = { amountMinor: 1_248_000, currency: 'CZK' };
/** A customer who presents no card for as long as the test runs. */
export const NO_CARD: PaymentResultInput = { state: 'approved', delayMs: 600_000 };

interface PaymentFixtures {
  cashier: Awaited<ReturnType<MainSystem['createUser']>>;
  invoice: Awaited<ReturnType<MainSystem['createRecord']>>;
  /** The cashier's own terminal. */
  terminal: TerminalClient;
}

export const test = base.extend<PaymentFixtures>({
  cashier: async ({ mainSystem }, provide) => {
    await provide(
      await mainSystem.createUser({ agendaIds: ['invoices', 'customers', 'service-orders'] }),
    );
  },
  invoice: async ({ mainSystem }, provide) => {
    await provide(
      await mainSystem.createRecord('invoice-1', { values: { amount: 12_480, currency: 'CZK' } }),
    );
  },
  terminal: async ({ cashier }, provide) => {
    await provide(
      createTerminalClient(
        new URL('/terminal', process.env.TERENO_E2E_PREVIEW_URL).href,
        cashier.terminalId,
      ),
    );
  },
});

export async function expectStage(phone: Phone, title: string) {
  await expect(phone.getHeading(title)).toBeVisible({ timeout: 30_000 });
}

export async function chargeCard(phone: Phone) {
  await phone.getButton('Take payment').click();
  await phone.getButton('Charge card').click();
}

export async function closePayment(phone: Phone) {
  await phone.getButton('Close').first().click();
}

/** Posts a refund or a resolution of the record's latest payment. */
export async function postForLatestPayment(
  mainSystem: MainSystem,
  recordId: string,
  operation: 'refund' | 'resolve',
  body?: object,
) {
  const { payments } = await mainSystem.fetchRecord(recordId);
  await mainSystem.integration.post(`/payments/${payments.at(-1).id}/${operation}`, body);
}
