import { getConflict } from '../../src/sync/conflicts';
import { resolveConflict } from '../../src/usecases/resolveConflict';
import { setUpPayments } from './paymentFixture';

const { createInvoice, signInCashier } = setUpPayments();
const EDIT = { title: 'Corrected invoice', values: { amount: 19.99 } };
const SYNCED_WITHOUT_AMOUNT = { title: EDIT.title, values: { amount: 124.8 }, syncState: 'synced' };

/** Returns a client that cached an invoice before a colleague took its payment. */
async function setUpPaidInvoice() {
  const invoice = await createInvoice();
  const { client } = await signInCashier(invoice);
  const colleague = await signInCashier(invoice);
  await invoice.terminal.setNextResult({ state: 'approved' });
  await colleague.takePayment();
  return { client, recordId: invoice.recordId };
}

async function setUpConflict() {
  const { client, recordId } = await setUpPaidInvoice();
  await client.updateRecord(recordId, EDIT);
  await client.sync();
  return { client, recordId, conflict: (await getConflict(client.account.database, recordId))! };
}

test('the resolver locks the amount of a paid record', async () => {
  const { conflict } = await setUpConflict();

  expect(conflict.fields).toContainEqual(
    expect.objectContaining({ key: 'amount', isLocked: true, preselectedSide: 'theirs' }),
  );
});

test('the preselected resolution delivers the rest of the edit', async () => {
  const { client, recordId, conflict } = await setUpConflict();

  await resolveConflict(client.account, conflict, {});
  await client.sync();

  expect(await client.getRecord(recordId)).toMatchObject(SYNCED_WITHOUT_AMOUNT);
});

test('Fix delivers the rest of an edit that was refused for its amount', async () => {
  const { client, recordId } = await setUpPaidInvoice();
  await client.sync();
  await client.updateRecord(recordId, EDIT);
  await client.sync();
  expect(await client.getChanges()).toMatchObject([{ error: { code: 'payment_in_progress' } }]);

  await client.updateRecord(recordId, {});
  await client.sync();

  expect(await client.getRecord(recordId)).toMatchObject(SYNCED_WITHOUT_AMOUNT);
});
