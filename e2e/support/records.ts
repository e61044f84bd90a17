import { expect } from '@playwright/test';
import type { MainSystem } from './mainSystem';
import type { Phone } from './phone';

type RecordOverrides = Parameters<MainSystem['createRecord']>[1];

/** Creates an empty copy of the Customers agenda, and a user who sees only that copy. */
export async function createCustomerAgenda(mainSystem: MainSystem, overrides: object = {}) {
  const agenda = await mainSystem.createAgenda('customers', overrides);
  const access = { agendaIds: [agenda.id], rights: agenda.rights };
  return {
    agenda,
    user: await mainSystem.createUser(access),
    createColleague: () => mainSystem.createUser({ ...access, displayName: 'Ondřej Beneš' }),
    createCustomer: (recordOverrides: RecordOverrides = {}) =>
      mainSystem.createRecord('customer-1', { agendaId: agenda.id, ...recordOverrides }),
  };
}

/** Creates an agenda with one customer, signs its user in and opens that record. */
export async function openNewCustomer(
  phone: Phone,
  mainSystem: MainSystem,
  overrides?: RecordOverrides,
) {
  const context = await createCustomerAgenda(mainSystem);
  const record = await context.createCustomer(overrides);
  await phone.signIn(context.user.systemLogin);
  await openAgenda(phone, 'Customers');
  await phone.getText(record.key).click();
  await expect(phone.getHeading(record.key)).toBeVisible();
  return { ...context, record };
}

export async function openAgenda(phone: Phone, name: string) {
  await phone.getButton(new RegExp(`^${name} [\\d,]+ record`)).click();
}

export async function fillFields(phone: Phone, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await phone.getField(label).fill(text);
  }
}

/** Edits the record on screen and waits until the form has closed. */
export async function editRecord(phone: Phone, textsByLabel: Record<string, string>) {
  await phone.getButton('Edit').click();
  await fillFields(phone, textsByLabel);
  await phone.getButton('Save').click();
  await expect(phone.getHeading('Edit record')).toBeHidden();
}

export async function deleteRecord(phone: Phone) {
  await phone.getButton('More actions').click();
  await phone.getButton('Delete').click();
  await phone.getSheet('Delete this record?').getByRole('button', { name: 'Delete' }).click();
}

/** Saves the create form and returns the id of the record that the app sends. */
export async function saveNewRecord(phone: Phone): Promise<string> {
  const [response] = await Promise.all([
    phone.page.waitForResponse('**/sync'),
    phone.getButton('Save').click(),
  ]);
  return response.request().postDataJSON().changes[0].entityId;
}

/** Keeps a draft of a customer, revokes the agenda and opens the draft after a restart. */
export async function openDraftOfRevokedAgenda(
  phone: Phone,
  mainSystem: MainSystem,
  textsByLabel: Record<string, string>,
) {
  const { user } = await openNewCustomer(phone, mainSystem, { title: 'Original' });
  await phone.getButton('Edit').click();
  await fillFields(phone, textsByLabel);
  await phone.getButton('Close').click();
  await phone.getButton('Keep as draft').click();
  await expect(phone.getButton('Continue')).toBeVisible();
  await mainSystem.upsert('users', { id: user.id, agendaIds: [] });
  await phone.restart();
  await expect(phone.getHeading('No agendas')).toBeVisible();
  await phone.getButton(/^Original Customers/).click();
}

/** Deletes a customer while the main system changes its `values`, and opens the resolver. */
export async function openDeletionConflict(
  phone: Phone,
  mainSystem: MainSystem,
  values: Record<string, unknown>,
) {
  const { record } = await openNewCustomer(phone, mainSystem);
  await phone.setConnection('offline');
  await deleteRecord(phone);
  await mainSystem.updateRecord(record.id, { values });
  await phone.setConnection('wifi');
  await phone.getText('Conflict. Choose which values to keep.').click();
  await phone.getButton('Resolve conflict').click();
  return record;
}
