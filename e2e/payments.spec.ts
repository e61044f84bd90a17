import { expect } from './support/fixtures';
import {
  chargeCard,
  closePayment,
  expectStage,
  INVOICE_CHARGE,
  NO_CARD,
  postForLatestPayment,
  test,
} from './support/payments';

test.beforeEach(async ({ phone, cashier, invoice }) => {
  await phone.signIn(cashier.systemLogin);
  await phone.openRecord(invoice);
});

test('acceptance check 12: Declined payment', async ({ phone, terminal, mainSystem, invoice }) => {
  await terminal.setNextResult({ state: 'declined' });

  await chargeCard(phone);

  await expectStage(phone, 'Payment declined');
  await closePayment(phone);
  await expect(phone.getText(/^Unpaid$/)).toBeVisible();
  expect(await mainSystem.fetchRecord(invoice.id)).toMatchObject({
    paid: false,
    payments: [{ state: 'declined' }],
  });
  expect(await terminal.fetchCharges()).toEqual([]);
});

test('a double tap charges once and marks the record paid', async ({ phone, terminal }) => {
  await phone.getButton('Take payment').click();

  await phone.getButton('Charge card').dblclick({ delay: 60 });

  await phone.getButton('Done').click();
  await expect(phone.getText(/^Paid$/)).toBeVisible();
  await expect(phone.getButton('Take payment')).toBeHidden();
  expect(await terminal.fetchCharges()).toEqual([INVOICE_CHARGE]);
});

test('the row of a paid record says that it is paid', async ({ phone, invoice }) => {
  await chargeCard(phone);
  await phone.getButton('Done').click();

  await phone.getButton('Back').click();

  await expect(phone.getButton(new RegExp(`${invoice.key} .* Paid$`))).toBeVisible();
});

test('a record that lost its amount can be corrected from the payment', async ({
  phone,
  mainSystem,
  invoice,
}) => {
  await phone.getButton('Take payment').click();
  await expectStage(phone, 'Amount to pay');
  await mainSystem.updateRecord(invoice.id, { values: { amount: 0 } });
  await expectStage(phone, 'No amount to charge');

  await phone.getButton('Edit').click();
  await phone.getField('Amount').fill('990');
  await phone.getButton('Save').click();

  await expect(phone.getText(/^CZK\s990.00$/)).toBeVisible();
  await expect(phone.getButton('Charge card')).toBeEnabled();
});

test('the receipt can be shared from the payment history', async ({ phone, invoice }) => {
  await chargeCard(phone);
  await phone.getButton('Done').click();
  await phone.getTab('History').click();
  await phone.getButton(/Payment approved/).click();

  await phone.getButton('Share receipt').click();

  await expect(phone.deviceLog).toContainText(`Card payment receipt ${invoice.key}`);
  await expect(phone.deviceLog).toContainText(/CZK\s12,480\.00.*•••• 1111/s);
});

test('a declined payment can be tried again', async ({ phone, terminal }) => {
  await terminal.setNextResult({ state: 'declined' });
  await chargeCard(phone);

  await phone.getButton('Try again').click();
  await phone.getButton('Charge card').click();

  await expectStage(phone, 'Payment approved');
});

test('Cancel aborts the payment on the terminal', async ({ phone, terminal }) => {
  await terminal.setNextResult(NO_CARD);
  await chargeCard(phone);
  await expect.poll(terminal.fetchWaitingCount).toBe(1);

  await phone.getButton('Cancel').click();

  await expectStage(phone, 'Payment cancelled');
  expect(await terminal.fetchCharges()).toEqual([]);
});

test('offline, Take payment is disabled and says why', async ({ phone }) => {
  await phone.setConnection('offline');

  await expect(phone.getButton('Take payment')).toBeDisabled();
  await expect(phone.getText('Card payments need a connection')).toBeVisible();
});

test('a restart mid-payment reopens it with the true result', async ({ phone, terminal }) => {
  await terminal.setNextResult(NO_CARD);
  await chargeCard(phone);
  await expect.poll(terminal.fetchWaitingCount).toBe(1);

  await phone.restart();
  await terminal.presentCard();

  await expectStage(phone, 'Payment approved');
  expect(await terminal.fetchCharges()).toEqual([INVOICE_CHARGE]);
});

test('a lost connection shows the true result after reconnecting', async ({ phone, terminal }) => {
  await terminal.setNextResult(NO_CARD);
  await chargeCard(phone);
  await expect.poll(terminal.fetchWaitingCount).toBe(1);

  await phone.setConnection('offline');
  await expectStage(phone, 'Checking the payment');
  await terminal.presentCard();
  await phone.setConnection('wifi');

  await expectStage(phone, 'Payment approved');
});

test('an unknown outcome offers no new attempt until the main system settles it', async ({
  phone,
  terminal,
  mainSystem,
  invoice,
}) => {
  await terminal.setNextResult({ state: 'timeout', dropsConnection: true });
  await chargeCard(phone);
  await expectStage(phone, 'Checking the payment');
  await expect(phone.getButton(/Try again|Charge card/)).toBeHidden();
  await expect(phone.getText('not charged')).toBeHidden();

  await postForLatestPayment(mainSystem, invoice.id, 'resolve', { state: 'cancelled' });

  await expect(phone.getButton('Try again')).toBeVisible();
});

test('the periodic job finds an approval whose response was lost', async ({ phone, terminal }) => {
  await terminal.setNextResult({ ...NO_CARD, isAbortable: false, dropsConnection: true });
  await chargeCard(phone);
  await expectStage(phone, 'Checking the payment');

  await terminal.presentCard();

  await expectStage(phone, 'Payment approved');
  expect(await terminal.fetchCharges()).toEqual([INVOICE_CHARGE]);
});

test('an earlier decline offers no new attempt while a later outcome is unknown', async ({
  phone,
  terminal,
}) => {
  await terminal.setNextResult({ state: 'declined' });
  await chargeCard(phone);
  await phone.getButton('Try again').click();
  await phone.page.route(/\/payments/, route => route.abort());
  await phone.getButton('Charge card').click();
  await expectStage(phone, 'Checking the payment');
  await closePayment(phone);

  await phone.getTab('History').click();
  await phone.getButton(/Payment declined/).click();

  await expectStage(phone, 'Payment declined');
  await expect(phone.getButton('Try again')).toBeHidden();
  await closePayment(phone);
  await expect(phone.getButton('Check payment')).toBeVisible();
});

test('the device panel sets the next result', async ({ phone, cashier }) => {
  // The panel addresses every terminal, and parallel tests share the fake one.
  await phone.page.route('**/next-payment-result', route =>
    route.request().method() === 'PUT'
      ? route.continue({
          postData: { ...route.request().postDataJSON(), terminalId: cashier.terminalId },
        })
      : route.continue(),
  );
  const panelResponse = phone.page.waitForResponse(
    response =>
      response.request().method() === 'PUT' && response.url().includes('/next-payment-result'),
  );
  await phone.panel.getByLabel('Next payment result').selectOption('Terminal error');
  await panelResponse;

  await chargeCard(phone);

  await expectStage(phone, 'Payment failed');
});

test('a changed amount is shown before it is charged', async ({
  phone,
  terminal,
  mainSystem,
  invoice,
}) => {
  await phone.getButton('Take payment').click();
  await expectStage(phone, 'Amount to pay');

  await mainSystem.updateRecord(invoice.id, { values: { amount: 19.99 } });
  await expectStage(phone, 'The amount has changed');
  await phone.getButton('Charge card').click();

  await expectStage(phone, 'Payment approved');
  expect(await terminal.fetchCharges()).toEqual([{ amountMinor: 1999, currency: 'CZK' }]);
});
