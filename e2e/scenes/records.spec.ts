import { formatYearlyKey } from '../../dev/demo/demoRecord';
import { DEMO_PASSWORD } from '../../dev/demo/users';
import { openBatchTransfer } from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import {
  createCustomerAgenda,
  editRecord,
  fillFields,
  openAgenda,
  openDeletionConflict,
  openDraftOfRevokedAgenda,
  openNewCustomer,
} from '../support/records';
import { createFailedEdit, signInWithOrder } from '../support/syncStatus';

test('agenda scenes', async ({ phone, captureScene }) => {
  await phone.page.route('**/changes?*since=*', route => route.abort());
  await phone.submitCredentials('jnovakova', DEMO_PASSWORD);
  await expect(phone.getText(/^\d+ of \d+/)).toBeVisible();
  await captureScene('agendas-first-sync');
  await phone.page.unrouteAll();
  await phone.pullToRefresh();
  await expect(phone.getText(/^Synced$/)).toBeVisible();

  await phone.getField('Search all records').fill('pekarna xyz');
  await captureScene('agendas-no-results');
  await phone.getField('Search all records').fill('pekarna');
  await captureScene('agendas-search');
  await phone.openRecord({ key: formatYearlyKey('FV', 84) });
  await captureScene('record-detail');
  await phone.getText('Spare parts').scrollIntoViewIfNeeded();
  await captureScene('record-detail-line-items');
  await phone.getButton(/^Service order /).click();
  await captureScene('record-detail-actions');
  await phone.getTab('History').click();
  await captureScene('record-detail-history');
  await phone.getButton('Back').click();
  await phone.getButton(/^Customer /).click();
  // Other tests add orders of this customer, which replace the rows while they scroll into view.
  const lastReferringRecord = phone.getText(/^(Invoices|Service orders) · /).last();
  await expect(() => lastReferringRecord.scrollIntoViewIfNeeded()).toPass();
  await captureScene('record-detail-related');
  await phone.getButton('More actions').click();
  await captureScene('record-menu');
  await phone.getSheetButton('Close').click();
  await captureScene('record-delete', async ({ common }) => {
    await phone.getButton(common.moreActions).click();
    await phone.getButton(common.delete).click();
  });

  await phone.restart();
  await expect(phone.getHeading('Recently opened')).toBeVisible();
  await captureScene('agendas');
});

test('record list scenes', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await openAgenda(phone, 'Invoices');
  await captureScene('record-list-payable');
  await phone.getButton('Back').click();
  await openAgenda(phone, 'Service orders');
  await captureScene('record-list');
  await phone.getButton('Sort').click();
  await captureScene('record-list-sort');
  await phone.getButton('Close').click();
  await phone.getButton('Owner').click();
  await captureScene('record-list-owner-filter');
  await phone.app.getByRole('radio', { name: /You$/ }).click();
  await phone.setConnection('offline');
  await phone.getButton(/ SO-/).first().click();
  await editRecord(phone, { Hours: '2' });
  await phone.getButton('Back').click();
  await captureScene('record-list-offline');

  await phone.getButton('Status').click();
  await phone.app.getByRole('checkbox', { name: 'Cancelled' }).click();
  await captureScene('record-list-status-filter');
  await phone.getButton('Show records').click();
  await phone.getButton('Date').click();
  await captureScene('record-list-date-filter');
  await phone.getButton('Today').click();
  await captureScene('record-list-no-matches');
});

test('empty and unavailable scenes', async ({ phone, mainSystem, captureScene }) => {
  const { user, createCustomer } = await createCustomerAgenda(mainSystem);
  await phone.signIn(user.systemLogin);
  await openAgenda(phone, 'Customers');
  await captureScene('record-list-empty');

  const record = await createCustomer({
    title: 'Společenství vlastníků jednotek domu Nábřeží Svazu protifašistických bojovníků 1284/16',
    values: {
      email: 'predsedkyne.vyboru.spolecenstvi@nabrezi-svazu-bojovniku.example.com',
      town: 'Brandýs nad Labem-Stará Boleslav',
    },
  });
  await expect(phone.getText(record.key)).toBeVisible();
  await captureScene('record-list-long-values');
  await phone.getText(record.key).click();
  await captureScene('record-detail-long-values');

  await mainSystem.upsert('users', { id: user.id, agendaIds: [] });
  await expect(phone.getText('Record not available')).toBeVisible();
  await captureScene('record-detail-unavailable');
  await phone.getButton('Go back').click();
  await captureScene('record-list-no-access');
  await phone.getButton('Go back').click();
  await captureScene('agendas-empty');
});

test('record form scenes', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await openAgenda(phone, 'Service orders');
  await phone.getButton('New record').click();
  await fillFields(phone, { Title: 'Heat pump inspection' });
  await captureScene('record-form');
  await fillFields(phone, { Phone: '555' });
  await phone.getButton('Save').click();
  await captureScene('record-form-invalid');
  await phone.getButton('Customer').click();
  await captureScene('record-form-reference');
  await phone.app.getByRole('radio').first().click();
  await phone.getButton('Visit date').click();
  await captureScene('record-form-date');
  await phone.getSheetButton('Done').click();
  await phone.getButton('Close').click();
  await captureScene('record-form-leave');
  await phone.getButton('Keep as draft').click();
  await captureScene('record-list-draft');
  await phone.getText(/^Service orders · /).click();
  await captureScene('record-form-restored');
});

test('read-only draft scenes', async ({ phone, mainSystem, captureScene }) => {
  await openDraftOfRevokedAgenda(phone, mainSystem, { Note: 'The key is at reception.' });
  await captureScene('record-form-read-only');
  await captureScene('record-form-discard', ({ common }) =>
    phone.getButton(common.discard).click(),
  );
});

test('conflict scenes', async ({ phone, openSecondPhone, mainSystem, captureScene }) => {
  const { record, createColleague } = await openNewCustomer(phone, mainSystem);
  await phone.setConnection('offline');
  await editRecord(phone, {
    Town: 'Kuřim',
    Street: 'Lipová 8',
    Note: 'The key to the plant room is at reception until 15:00.',
  });
  const colleaguePhone = await openSecondPhone();
  await colleaguePhone.signIn((await createColleague()).systemLogin);
  await colleaguePhone.openRecord(record);
  await editRecord(colleaguePhone, {
    Town: 'Tišnov',
    Phone: '+420 555 010 377',
    Note: 'Call before each visit.',
  });
  await expect(colleaguePhone.getText('Waiting to sync')).toBeHidden();

  await phone.setConnection('wifi');
  await phone.getButton('All mine').click();
  await phone.app.getByRole('radio', { name: 'Theirs Tišnov' }).click();
  await captureScene('conflict-resolver');
  await phone.getButton(/^Phone/).click();
  await phone.getButton(/^Street/).scrollIntoViewIfNeeded();
  await captureScene('conflict-resolver-preselected');
  await phone.getButton('Close').click();
  await captureScene('record-detail-conflict');
  await phone.getButton('Back').click();
  await captureScene('record-list-conflict');

  await phone.getText(record.key).click();
  await phone.getButton('Resolve conflict').click();
  await mainSystem.updateRecord(record.id, { deleted: true });
  await phone.app.getByRole('radio', { name: 'Keep my version' }).click();
  await captureScene('conflict-resolver-deleted');
});

test('conflicting deletion scene', async ({ phone, mainSystem, captureScene }) => {
  await openDeletionConflict(phone, mainSystem, { town: 'Tišnov' });
  await captureScene('conflict-resolver-own-deletion');
});

test('resolved conflict scene', async ({ phone, mainSystem, captureScene }) => {
  await openDeletionConflict(phone, mainSystem, { town: 'Tišnov' });
  await phone.app.getByRole('radio', { name: 'Keep the record with their changes' }).click();
  // The detail offers the resolver until the choice is stored.
  await phone.setDatabaseState('stalled');
  await phone.getButton('Save my choice').click();
  await phone.getButton('Close').click();
  await phone.getButton('Resolve conflict').click();
  await phone.setDatabaseState('working');

  await expect(phone.getText('Nothing to resolve')).toBeVisible();
  await captureScene('conflict-resolver-nothing');
});

test('refused edit scenes', async ({ phone, mainSystem, captureScene }) => {
  const { agenda } = await openNewCustomer(phone, mainSystem);
  await phone.setConnection('offline');
  await editRecord(phone, { Town: 'Nové Město na Moravě' });
  await mainSystem.upsert('agendas', {
    id: agenda.id,
    fieldDefs: [{ key: 'town', label: 'Town', type: 'text', maxLength: 10 }],
  });
  await phone.setConnection('wifi');

  await expect(phone.getButton('Fix')).toBeVisible();
  await captureScene('record-detail-refused');
  await phone.getButton('Fix').click();
  await captureScene('record-form-refused');
});

test('failed edit scenes', async ({ phone, mainSystem, captureScene }) => {
  const { order } = await signInWithOrder(phone, mainSystem);
  await createFailedEdit(phone, order, 'Boiler replaced');
  await phone.restart();

  await openAgenda(phone, 'Service orders');
  await captureScene('record-list-failed');
  await phone.getText(order.key).click();
  await captureScene('record-detail-failed');
});

test('server search scenes', async ({ phone, captureLoadingScene }) => {
  await phone.page.route('**/changes?*since=*', route => route.abort());
  await phone.page.route('**/records?*q=*', () => undefined);
  await phone.submitCredentials('jnovakova', DEMO_PASSWORD);
  await expect(phone.getText(/^\d+ of \d+/)).toBeVisible();
  await phone.getField('Search all records').fill('pekarna xyz');
  await expect(phone.skeleton).toBeVisible();
  await captureLoadingScene('agendas-server-search');

  await openBatchTransfer(phone);
  await phone.getButton('Search').click();
  await phone.getSheet().getByRole('searchbox').fill('pekarna xyz');
  await expect(phone.getSheet().getByRole('progressbar')).toBeVisible();
  await captureLoadingScene('record-picker-server-search');
});
