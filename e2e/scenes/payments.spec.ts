import { expect } from '../support/fixtures';
import {
  chargeCard,
  closePayment,
  expectStage,
  NO_CARD,
  postForLatestPayment,
  test,
} from '../support/payments';

test.beforeEach(async ({ phone, cashier, invoice }) => {
  await phone.signIn(cashier.systemLogin);
  await phone.openRecord(invoice);
});

test('payment outcomes', async ({ phone, terminal, captureScene }) => {
  await terminal.setNextResult(NO_CARD);
  await chargeCard(phone);
  await expect(phone.getButton('Cancel')).toBeEnabled();
  await captureScene('payment-waiting');
  await phone.getButton('Cancel').click();
  await expectStage(phone, 'Payment cancelled');
  await captureScene('payment-cancelled');

  for (const [state, title] of [
    ['declined', 'Payment declined'],
    ['unreachable', 'Payment failed'],
    ['approved', 'Payment approved'],
  ] as const) {
    await terminal.setNextResult({ state });
    await phone.getButton('Try again').click();
    await phone.getButton('Charge card').click();
    await expectStage(phone, title);
    await captureScene(`payment-${state}`);
  }

  await phone.getButton('Done').click();
  await phone.getTab('History').click();
  await captureScene('payment-history');
});

test('payments that the office settles', async ({
  phone,
  terminal,
  mainSystem,
  invoice,
  captureScene,
}) => {
  await terminal.setNextResult({ state: 'partial' });
  await chargeCard(phone);
  await expectStage(phone, 'Only part was approved');
  await captureScene('payment-partial');

  await postForLatestPayment(mainSystem, invoice.id, 'refund');
  await expectStage(phone, 'Payment refunded');
  await captureScene('payment-refunded');

  await closePayment(phone);
  await terminal.setNextResult({ state: 'timeout', dropsConnection: true });
  await chargeCard(phone);
  await expectStage(phone, 'Checking the payment');
  await captureScene('payment-checking');
});

test('a payment that a server restore removed', async ({ phone, terminal, captureScene }) => {
  await terminal.setNextResult(NO_CARD);
  await chargeCard(phone);
  await expect(phone.getButton('Cancel')).toBeEnabled();

  await phone.page.route(/\/payments\/[\da-f-]{36}$/, route =>
    route.fulfill({ status: 404, json: { code: 'payment_not_found', message: 'Not found.' } }),
  );

  await expectStage(phone, 'Payment result unknown');
  await captureScene('payment-outcome-unknown');
  await terminal.presentCard();
});

test('an amount that a payment locked during an edit', async ({
  phone,
  openSecondPhone,
  cashier,
  invoice,
  terminal,
  captureScene,
}) => {
  await phone.getButton('Edit').click();
  await phone.getField('Amount').fill('990');
  const secondPhone = await openSecondPhone();
  await secondPhone.signIn(cashier.systemLogin);
  await secondPhone.openRecord(invoice);
  await terminal.setNextResult(NO_CARD);
  await chargeCard(secondPhone);
  await expect(secondPhone.getButton('Cancel')).toBeEnabled();

  await phone.getButton('Save').click();
  await phone.getButton('Fix').click();

  await expect(phone.getText('its amount and currency cannot change')).toBeVisible();
  await captureScene('record-form-refused-amount');
  await terminal.presentCard();
});

test('payment confirmation', async ({ phone, mainSystem, invoice, captureScene }) => {
  await phone.setConnection('offline');
  await expect(phone.getButton('Take payment')).toBeDisabled();
  await captureScene('payment-record-offline');

  await phone.setConnection('wifi');
  await phone.getButton('Take payment').click();
  await expectStage(phone, 'Amount to pay');
  await captureScene('payment-confirm');

  await mainSystem.updateRecord(invoice.id, { values: { amount: 98_765_432.1 } });
  await expectStage(phone, 'The amount has changed');
  await phone.setConnection('offline');
  await captureScene('payment-amount-changed-offline');

  await phone.setConnection('wifi');
  await phone.page.route('**/payments', route => route.abort());
  await phone.getButton('Charge card').click();
  await expectStage(phone, 'Payment not started');
  await captureScene('payment-not-started');
});

test('payments that cannot start', async ({
  phone,
  mainSystem,
  cashier,
  invoice,
  captureScene,
}) => {
  await phone.page.route('**/sync', route => route.fulfill({ status: 503 }));
  await phone.getButton('Edit').click();
  await phone.getField('Amount').fill('990');
  await phone.getButton('Save').click();
  await chargeCard(phone);
  await expectStage(phone, 'Changes not sent yet');
  await captureScene('payment-unsent-changes');

  await mainSystem.updateRecord(invoice.id, { values: { currency: null } });
  await expectStage(phone, 'No amount to charge');
  await captureScene('payment-invalid-amount');

  await mainSystem.upsert('users', { id: cashier.id, terminalId: null });
  await expectStage(phone, 'No terminal assigned');
  await captureScene('payment-no-terminal');

  await mainSystem.upsert('users', { id: cashier.id, rights: [] });
  await expectStage(phone, 'Payment not allowed');
  await captureScene('payment-no-rights');

  await mainSystem.updateRecord(invoice.id, { paid: true });
  await expectStage(phone, 'Already paid');
  await captureScene('payment-already-paid');
});
