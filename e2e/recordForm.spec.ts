import { expect, test } from './support/fixtures';
import {
  createCustomerAgenda,
  editRecord,
  fillFields,
  openAgenda,
  openNewCustomer,
  saveNewRecord,
} from './support/records';

const INVALID_COLOR = 'rgb(185, 28, 28)';

test.describe('in an empty agenda', () => {
  test.beforeEach(async ({ phone, mainSystem }) => {
    const { user } = await createCustomerAgenda(mainSystem);
    await phone.signIn(user.systemLogin);
    await openAgenda(phone, 'Customers');
    await phone.getButton('New record').click();
  });

  test('acceptance check 2: Create a record', async ({ phone, mainSystem }) => {
    await fillFields(phone, { Title: 'Mlékárna Olešnice', Town: 'Olešnice' });

    const recordId = await saveNewRecord(phone);
    await expect(phone.getButton('Edit')).toBeVisible();
    await phone.getButton('Back').click();

    await expect(phone.getButton(/^Mlékárna Olešnice C-\d+/)).toBeVisible();
    expect(await mainSystem.fetchRecord(recordId)).toMatchObject({
      title: 'Mlékárna Olešnice',
      status: 'active',
      values: { town: 'Olešnice' },
    });
  });

  test('acceptance check 3: Required-field check', async ({ phone }) => {
    await fillFields(phone, { Title: 'Mlékárna Olešnice' });

    await phone.getButton('Save').click();

    await expect(phone.getText('Town is required.')).toBeInViewport();
    await expect(phone.getField('Town').locator('..')).toHaveCSS('border-color', INVALID_COLOR);
    await phone.getButton('Close').click();
    await phone.getButton('Discard').click();
    await expect(phone.getText('No records yet')).toBeVisible();
  });

  test('a double tap on Save creates one record', async ({ phone }) => {
    await fillFields(phone, { Title: 'Mlékárna Olešnice', Town: 'Olešnice' });
    await phone.setConnection('offline');

    await phone.getButton('Save').dblclick();

    await expect(phone.getText(/^Saved on this phone/)).toBeVisible();
    await phone.restart();
    await expect(phone.getText('1 to sync')).toBeVisible();
  });
});

test('acceptance check 4: Offline edit', async ({ phone, mainSystem }) => {
  const { record } = await openNewCustomer(phone, mainSystem);
  await phone.setConnection('offline');

  await editRecord(phone, { Title: 'Pekárna Na Rohu' });
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await expect(phone.getText('1 to sync')).toBeVisible();
  await expect(phone.getField('1 unsynced change')).toBeVisible();
  await phone.setConnection('wifi');

  await expect(phone.getText(/^Synced$/)).toBeVisible();
  await expect(phone.getField('1 unsynced change')).toBeHidden();
  expect(await mainSystem.fetchRecord(record.id)).toMatchObject({ title: 'Pekárna Na Rohu' });
});

test('each type of input saves its value', async ({ phone, mainSystem }) => {
  await phone.signIn((await mainSystem.createUser()).systemLogin);
  await openAgenda(phone, 'Service orders');
  await phone.getButton('New record').click();

  await fillFields(phone, {
    Title: ' Výměna čerpadla ',
    Hours: '1 234,50',
    'Serial number': 'SN-7',
  });
  await phone.getButton('Customer').click();
  await phone.getSheet('Customer').getByRole('searchbox').fill('hotel cerny');
  await phone.app.getByRole('radio', { name: 'C-0002' }).click();
  await phone.getButton('Technician').click();
  await phone.getSheet('Technician').getByRole('searchbox').fill('tomas kral');
  await phone.app.getByRole('radio', { name: 'Tomáš Král' }).click();
  // A trial click fails if the themed cover intercepts touches meant for the picker.
  await phone.getField('Priority').click({ trial: true });
  await phone.getField('Priority').selectOption('Urgent');
  await phone.app.getByRole('switch', { name: 'Under warranty' }).click();
  const recordId = await saveNewRecord(phone);

  expect(await mainSystem.fetchRecord(recordId)).toMatchObject({
    title: 'Výměna čerpadla',
    values: {
      customerId: 'customer-2',
      technicianId: 'tkral',
      priority: 'Urgent',
      hours: 1234.5,
      serialNumber: 'SN-7',
      isUnderWarranty: true,
    },
  });
});

test('clearing an input clears the value on the server', async ({ phone, mainSystem }) => {
  const { record } = await openNewCustomer(phone, mainSystem);

  await editRecord(phone, { Phone: '' });

  await expect.poll(() => mainSystem.fetchRecord(record.id)).not.toHaveProperty('values.phone');
});

for (const timezoneId of ['Europe/Prague', 'America/New_York']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a picked date stays the same day through later edits', async ({ phone, mainSystem }) => {
      const { record } = await openNewCustomer(phone, mainSystem, {
        values: { customerSince: '2027-03-15' },
      });
      await phone.getButton('Edit').click();
      await phone.getButton('Customer since').click();
      await phone.getButton(/Monday,? 1 March 2027/).click();
      await phone.getButton('Done').click();
      await phone.getButton('Save').click();

      await editRecord(phone, { Title: 'First edit' });
      await editRecord(phone, { Title: 'Second edit' });

      await mainSystem.expectRecord(record.id, {
        title: 'Second edit',
        values: { customerSince: '2027-03-01' },
      });
      await expect(phone.getText(/^1 March 2027$/)).toBeVisible();
    });
  });
}

test('an edit without the right is undone with a message', async ({ phone, mainSystem }) => {
  const { record, user } = await openNewCustomer(phone, mainSystem);
  await phone.setConnection('offline');
  await editRecord(phone, { Title: 'Pekárna Na Rohu' });
  await mainSystem.upsert('users', { id: user.id, rights: [] });

  await phone.setConnection('wifi');

  await expect(phone.getText('You no longer have rights for this action')).toBeVisible();
  await expect(phone.getHeading(record.title)).toBeVisible();
});

test('fixing a refused edit shows the reason and sends the whole edit', async ({
  phone,
  mainSystem,
}) => {
  const { record, agenda } = await openNewCustomer(phone, mainSystem);
  await phone.setConnection('offline');
  await editRecord(phone, { Title: 'Pekárna Na Rohu', Town: 'Nové Město na Moravě' });
  const fieldDefs = agenda.fieldDefs.map(field =>
    field.key === 'town' ? { ...field, maxLength: 10 } : field,
  );
  await mainSystem.upsert('agendas', { id: agenda.id, fieldDefs });
  await phone.setConnection('wifi');

  await phone.getButton('Fix').click();
  await expect(phone.getText('Use at most 10 characters.')).toBeInViewport();
  await fillFields(phone, { Town: 'Nové Město' });
  await phone.getButton('Save').click();

  await mainSystem.expectRecord(record.id, {
    title: 'Pekárna Na Rohu',
    values: { town: 'Nové Město' },
  });
});
