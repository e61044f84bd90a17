import { expect, test } from './support/fixtures';
import { createCustomerAgenda, openAgenda } from './support/records';

test('an account without agendas is told so', async ({ phone }) => {
  await phone.signIn('knovy');

  await expect(phone.getText('No agendas are assigned to your account.')).toBeVisible();
});

test('the search finds records of every agenda offline, without accents', async ({ phone }) => {
  await phone.signIn('jnovakova');
  await phone.setConnection('offline');

  await phone.getField('Search all records').fill('hotel cerny orel');

  await expect(phone.getText(/^Customers · C-0002$/)).toBeVisible();
  await expect(phone.getText(/^Invoices · FV-/).first()).toBeVisible();
});

test('an opened record is listed as recent after a restart', async ({ phone }) => {
  await phone.signIn('jnovakova');
  await phone.openRecord({ key: 'C-0002' });
  await expect(phone.getHeading('C-0002')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton('Clear search').click();
  await expect(phone.getHeading('Recently opened')).toBeVisible();

  await phone.restart();

  await expect(phone.getHeading('Recently opened')).toBeVisible();
  await expect(phone.getText('Customers · C-0002')).toBeVisible();
});

test('the list of a revoked agenda says that access has ended', async ({ phone, mainSystem }) => {
  const { user } = await createCustomerAgenda(mainSystem);
  await phone.signIn(user.systemLogin);
  await openAgenda(phone, 'Customers');

  await mainSystem.upsert('users', { id: user.id, agendaIds: [] });

  await expect(phone.getText('This agenda is no longer assigned to your account.')).toBeVisible();
});
