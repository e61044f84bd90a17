import { expect, test } from './support/fixtures';
import {
  createCustomerAgenda,
  fillFields,
  openAgenda,
  openDraftOfRevokedAgenda,
  openNewCustomer,
} from './support/records';

test('the input of a new record survives a restart', async ({ phone, mainSystem }) => {
  const { user } = await createCustomerAgenda(mainSystem);
  await phone.signIn(user.systemLogin);
  await openAgenda(phone, 'Customers');
  await phone.getButton('New record').click();
  await fillFields(phone, { 'E-mail': 'unfinished@', Title: 'Mlékárna Olešnice' });
  // The screens behind the form list the draft once it is stored.
  await expect(phone.app.getByText('Mlékárna Olešnice').first()).toBeAttached();

  await phone.restart();
  await phone.getText('Mlékárna Olešnice').click();

  await expect(phone.getField('E-mail')).toHaveValue('unfinished@');
});

test.describe('leaving a changed form', () => {
  let recordId: string;

  test.beforeEach(async ({ phone, mainSystem }) => {
    recordId = (await openNewCustomer(phone, mainSystem, { title: 'Original' })).record.id;
    await phone.getButton('Edit').click();
    await fillFields(phone, { Title: 'Changed' });
  });

  test('Keep editing returns to the input', async ({ phone }) => {
    await phone.getButton('Close').click();
    await phone.getButton('Keep editing').click();

    await expect(phone.getField('Title')).toHaveValue('Changed');
  });

  test('Discard drops the input', async ({ phone }) => {
    await phone.getButton('Close').click();
    await phone.getButton('Discard').click();
    await phone.getButton('Edit').click();

    await expect(phone.getField('Title')).toHaveValue('Original');
  });

  test('nothing is asked after the change is reverted', async ({ phone }) => {
    await fillFields(phone, { Title: 'Original' });
    await phone.getButton('Close').click();

    await expect(phone.getHeading('Original')).toBeVisible();
    await expect(phone.getButton('Continue')).toBeHidden();
  });

  test('no draft remains after the change is reverted', async ({ phone }) => {
    await fillFields(phone, { Title: 'Original' });
    await phone.getButton('Close').click();
    await expect(phone.app.getByLabel('Title', { exact: true })).not.toBeAttached();

    // The new form reads its draft after any write that the unmounted form queued.
    await phone.getButton('Edit').click();

    await expect(phone.getField('Title')).toHaveValue('Original');
    await expect(phone.getText('Restored the draft')).toBeHidden();
  });

  test('a kept draft can be saved later', async ({ phone, mainSystem }) => {
    await phone.getButton('Close').click();
    await phone.getButton('Keep as draft').click();

    await phone.getButton('Continue').click();
    await phone.getButton('Save').click();

    await mainSystem.expectRecord(recordId, { title: 'Changed' });
    await expect(phone.getButton('Continue')).toBeHidden();
  });

  test('a kept draft does not overwrite an edit that arrived meanwhile', async ({
    phone,
    mainSystem,
  }) => {
    await phone.getButton('Close').click();
    await phone.getButton('Keep as draft').click();
    await mainSystem.updateRecord(recordId, { title: 'From the office' });
    await expect(phone.getHeading('From the office')).toBeVisible();

    await phone.getButton('Continue').click();
    await phone.getButton('Save').click();

    await expect(phone.getHeading('Resolve conflict')).toBeVisible();
  });
});

test('the draft of a revoked agenda stays readable', async ({ phone, mainSystem }) => {
  await openDraftOfRevokedAgenda(phone, mainSystem, { Note: 'The key is at reception.' });

  await expect(phone.getText('The key is at reception.')).toBeVisible();
  await expect(phone.getButton('Save')).toBeHidden();
});
