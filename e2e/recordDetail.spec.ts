import { expect, test } from './support/fixtures';
import { deleteRecord, editRecord, openAgenda, openNewCustomer } from './support/records';
import { createFailedEdit, signInWithOrder } from './support/syncStatus';

test('acceptance check 11: Call from a record', async ({ phone, mainSystem }) => {
  await openNewCustomer(phone, mainSystem, { values: { phone: '+420 000 111-222' } });

  await phone.getButton('Call').click();

  await expect(phone.deviceLog).toContainText('Opened tel:+420000111222');
});

test('Compose opens the mail app with the title as the subject', async ({ phone, mainSystem }) => {
  await openNewCustomer(phone, mainSystem, {
    title: 'Kříž & syn',
    values: { email: 'info@example.test' },
  });

  await phone.getButton('Compose').click();

  await expect(phone.deviceLog).toContainText(
    'mailto:info@example.test?subject=K%C5%99%C3%AD%C5%BE%20%26%20syn',
  );
});

test('a URL field opens in the browser', async ({ phone, mainSystem }) => {
  await openNewCustomer(phone, mainSystem, { values: { website: 'https://example.test/contact' } });

  await phone.getText('example.test/contact').click();

  await expect(phone.deviceLog).toContainText('Opened https://example.test/contact');
});

test('a reference opens its record, which lists the referring record', async ({
  phone,
  mainSystem,
}) => {
  const customer = await mainSystem.createRecord('customer-1', { title: 'Mlékárna Olešnice' });
  const order = await mainSystem.createRecord('order-1', { values: { customerId: customer.id } });
  await phone.signIn('jnovakova');
  await phone.openRecord(order);

  await phone.getButton('Customer Mlékárna Olešnice').click();

  await expect(phone.getHeading(customer.key)).toBeVisible();
  await expect(phone.getText(`Service orders · ${order.key}`)).toBeVisible();
});

test('a confirmed delete removes the record from the list and the server', async ({
  phone,
  mainSystem,
}) => {
  const { record } = await openNewCustomer(phone, mainSystem);

  await deleteRecord(phone);

  await expect(phone.getText('No records yet')).toBeVisible();
  await mainSystem.expectRecord(record.id, { deleted: true });
});

test('a user who may only read is offered no create, edit or delete', async ({ phone }) => {
  await phone.signIn('lcerna');
  await openAgenda(phone, 'Customers');
  await expect(phone.getButton('Sort')).toBeVisible();
  await expect(phone.getButton('New record')).toBeHidden();

  await phone.getButton(/ C-/).first().click();
  await expect(phone.getButton('More actions')).toBeVisible();
  await expect(phone.getButton('Edit')).toBeHidden();

  await phone.getButton('More actions').click();
  await expect(phone.getButton('Share')).toBeVisible();
  await expect(phone.getButton('Delete')).toBeHidden();
});

test('Share hands over the record as readable text', async ({ phone, mainSystem }) => {
  await openNewCustomer(phone, mainSystem, { values: { customerSince: '2020-03-01' } });

  await phone.getButton('More actions').click();
  await phone.getButton('Share').click();

  await expect(phone.deviceLog).toContainText('Customer since: 1 March 2020');
});

test("a colleague's edit appears on the open record", async ({
  phone,
  openSecondPhone,
  mainSystem,
}) => {
  const { record, createColleague } = await openNewCustomer(phone, mainSystem);
  const colleaguePhone = await openSecondPhone();
  await colleaguePhone.signIn((await createColleague()).systemLogin);
  await colleaguePhone.openRecord(record);

  await editRecord(colleaguePhone, { Title: 'Pekárna Na Rohu' });

  await expect(phone.getHeading('Pekárna Na Rohu')).toBeVisible();
});

test('an open record that is deleted elsewhere says so', async ({ phone, mainSystem }) => {
  const { record } = await openNewCustomer(phone, mainSystem);

  await mainSystem.updateRecord(record.id, { deleted: true });

  await expect(phone.getText('Record not available')).toBeVisible();
});

test('Retry on the record sends an edit that had failed', async ({ phone, mainSystem }) => {
  const { order } = await signInWithOrder(phone, mainSystem);
  await createFailedEdit(phone, order, 'Boiler replaced');
  await phone.getButton('Back').click();

  await phone.getText('Not sent. Tap to review.').click();
  await phone.getButton('Retry').click();

  await mainSystem.expectRecord(order.id, { title: 'Boiler replaced' });
});

test('a slow delete does not close the screen that was opened meanwhile', async ({
  phone,
  mainSystem,
}) => {
  await openNewCustomer(phone, mainSystem);

  await phone.setDatabaseState('stalled');
  await deleteRecord(phone);
  await phone.getButton('Back').click();
  await phone.getButton('New record').click();
  await phone.setDatabaseState('working');

  await expect(phone.getField('Title')).toBeVisible();
});
