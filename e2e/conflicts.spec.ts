import { expect, test } from './support/fixtures';
import { editRecord, fillFields, openDeletionConflict, openNewCustomer } from './support/records';

test.describe('an edit against an edit', () => {
  let recordId: string;

  test.beforeEach(async ({ phone, mainSystem }) => {
    recordId = (await openNewCustomer(phone, mainSystem, { values: { phone: '555 000 000' } }))
      .record.id;
    await phone.setConnection('offline');
    await editRecord(phone, { Title: 'My title', Town: 'Kuřim', Street: 'Lipová 8' });
    await mainSystem.updateRecord(recordId, {
      title: 'Their title',
      values: { town: 'Tišnov', phone: '555 111 222' },
    });
    await phone.setConnection('wifi');
  });

  test('acceptance check 5: Conflict', async ({ phone }) => {
    await expect(phone.getHeading('Resolve conflict')).toBeVisible();
    await expect(phone.app.getByRole('radio', { name: 'Theirs Their title' })).toBeVisible();

    await phone.getButton('Close').click();
    await expect(phone.getText(/^Conflict$/)).toBeVisible();
    await phone.getButton('Back').click();
    await expect(phone.getText('Conflict. Choose which values to keep.')).toBeVisible();
  });

  test('the choices merge with the fields that only one side changed', async ({
    phone,
    mainSystem,
  }) => {
    await phone.app.getByRole('radio', { name: 'Mine My title' }).click();
    await expect(phone.getButton('1 choice left')).toBeDisabled();
    await phone.app.getByRole('radio', { name: 'Theirs Tišnov' }).click();
    await phone.getButton('Save my choices').click();

    await mainSystem.expectRecord(recordId, {
      title: 'My title',
      values: { town: 'Tišnov', street: 'Lipová 8', phone: '555 111 222' },
    });
  });

  test('a preselected side can be changed', async ({ phone, mainSystem }) => {
    await phone.getButton('All mine').click();
    await phone.getButton(/^Phone/).click();
    await phone.app.getByRole('radio', { name: 'Mine 555 000 000' }).click();
    await phone.getButton('Save my choices').click();

    await mainSystem.expectRecord(recordId, {
      values: { town: 'Kuřim', phone: '555 000 000' },
    });
  });

  test('closing the resolver during a slow save stays on the record', async ({ phone }) => {
    await phone.getButton('All mine').click();

    await phone.setDatabaseState('stalled');
    await phone.getButton('Save my choices').click();
    await phone.getButton('Close').click();
    await phone.setDatabaseState('working');

    await expect(phone.getButton('Edit')).toBeVisible();
    await expect(phone.getHeading('My title')).toBeVisible();
  });

  test('a choice lapses when their value changes again', async ({ phone, mainSystem }) => {
    await phone.getButton('All mine').click();

    await mainSystem.updateRecord(recordId, { title: 'Their second title' });

    await expect(phone.getButton('1 choice left')).toBeDisabled();
  });
});

test.describe('an edit against a delete', () => {
  let originalKey: string;

  test.beforeEach(async ({ phone, mainSystem }) => {
    const { record } = await openNewCustomer(phone, mainSystem);
    originalKey = record.key;
    await phone.setConnection('offline');
    await editRecord(phone, { Title: 'My title' });
    await mainSystem.updateRecord(record.id, { deleted: true });
    await phone.setConnection('wifi');
  });

  test('the resolver attributes the deletion to nobody', async ({ phone }) => {
    await expect(phone.getText(/^This record was deleted before your edit/)).toBeVisible();
  });

  test('keeping mine creates a new record', async ({ phone }) => {
    await phone.app.getByRole('radio', { name: 'Keep my version' }).click();
    await phone.getButton('Save my choice').click();

    await expect(phone.getHeading(/^C-\d+/)).not.toHaveText(originalKey);
    await expect(phone.getHeading('My title')).toBeVisible();
  });

  test('keeping theirs returns to the list without the record', async ({ phone }) => {
    await phone.app.getByRole('radio', { name: 'Leave it deleted' }).click();
    await phone.getButton('Save my choice').click();

    await expect(phone.getText('No records yet')).toBeVisible();
  });
});

test('input survives a delete that arrives while the form is open', async ({
  phone,
  mainSystem,
}) => {
  const { record } = await openNewCustomer(phone, mainSystem);
  await phone.getButton('Edit').click();
  await fillFields(phone, { Town: 'Kuřim' });
  await mainSystem.updateRecord(record.id, { deleted: true });
  await expect(phone.app.getByText('Record not available')).toBeAttached();

  await phone.getButton('Save').click();

  await expect(phone.getHeading('Resolve conflict')).toBeVisible();
  await expect(phone.getText('Kuřim')).toBeVisible();
});

test('a delete against an edit can be confirmed after seeing the edit', async ({
  phone,
  mainSystem,
}) => {
  const record = await openDeletionConflict(phone, mainSystem, { town: 'Tišnov' });

  await expect(phone.getText('Tišnov')).toBeVisible();
  await phone.app.getByRole('radio', { name: 'Delete it anyway' }).click();
  await phone.getButton('Save my choice').click();

  await mainSystem.expectRecord(record.id, { deleted: true });
});
