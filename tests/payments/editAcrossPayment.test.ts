import { updateRecord } from '../../src/usecases/updateRecord';
import { setUpPayments } from './paymentFixture';

const { company, createInvoice, signInCashier } = setUpPayments();
const TITLE = 'Corrected invoice';

/** Returns a cashier whose form opened on the unpaid invoice. */
async function setUpOpenForm() {
  const invoice = await createInvoice();
  const { client, takePayment } = await signInCashier(invoice);
  const baseRecord = await client.requireRecord(invoice.recordId);
  await invoice.terminal.setNextResult({ state: 'approved' });

  async function saveAndSyncForm() {
    await updateRecord(client.account, { baseRecord, changes: { title: TITLE } });
    await client.sync();
    return client.getRecord(invoice.recordId);
  }

  return { recordId: invoice.recordId, takePayment, saveAndSyncForm };
}

test('an edit begun before the user’s own payment does not conflict with it', async () => {
  const { takePayment, saveAndSyncForm } = await setUpOpenForm();

  await takePayment();

  expect(await saveAndSyncForm()).toMatchObject({ title: TITLE, paid: true, syncState: 'synced' });
});

test('a payment does not hide a colleague’s edit before it', async () => {
  const { recordId, takePayment, saveAndSyncForm } = await setUpOpenForm();

  await company.updateRecord(recordId, { title: 'Their title' });
  await takePayment();

  expect(await saveAndSyncForm()).toMatchObject({ paid: true, syncState: 'conflict' });
});
