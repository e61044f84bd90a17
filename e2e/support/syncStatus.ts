import { expect } from '@playwright/test';
import type { MainSystem } from './mainSystem';
import type { Phone } from './phone';
import { editRecord } from './records';

const SYNC_URL = '**/api/sync';
const MAX_ATTEMPTS = 5;

/** Signs in a new user and returns them with a service order that only this test changes. */
export async function signInWithOrder(phone: Phone, mainSystem: MainSystem) {
  const user = await mainSystem.createUser();
  const order = await mainSystem.createRecord('order-3');
  await phone.signIn(user.systemLogin);
  return { user, order };
}

/** Starts and ends on the Agendas tab. `valuesByLabel` holds text for the form's inputs. */
export async function findAndEditRecord(
  phone: Phone,
  record: { key: string },
  valuesByLabel: Record<string, string>,
) {
  await phone.openRecord(record);
  await editRecord(phone, valuesByLabel);
  await phone.getButton('Back').click();
}

export async function openSyncStatus(phone: Phone) {
  await phone.getButton(/^Sync status/).click();
}

export function getSummaryTile(phone: Phone, name: `${'Waiting' | 'Failed'}: ${number}`) {
  return phone.app.getByRole('group', { name, exact: true });
}

/** Queues an edit and uses up its attempts against a server that answers 503. Ends on Sync status. */
export async function createFailedEdit(phone: Phone, record: { key: string }, title: string) {
  let requestCount = 0;
  await phone.page.route(SYNC_URL, route => {
    requestCount += 1;
    return route.fulfill({ status: 503 });
  });
  await findAndEditRecord(phone, record, { Title: title });
  await openSyncStatus(phone);
  await expect(async () => {
    await phone.getButton('Sync now').click();
    expect(requestCount).toBe(MAX_ATTEMPTS);
  }).toPass({ intervals: [100] });
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.page.unroute(SYNC_URL);
}

/** Queues an edit of Request that the agenda no longer allows when it is sent. Ends on Sync status. */
export async function createInvalidEdit(phone: Phone, mainSystem: MainSystem) {
  const { rights, ...agenda } = await mainSystem.createAgenda('service-orders');
  const user = await mainSystem.createUser({ agendaIds: [agenda.id, 'customers'], rights });
  const order = await mainSystem.createRecord('order-3', { agendaId: agenda.id });
  await phone.signIn(user.systemLogin);
  await phone.setConnection('offline');
  await findAndEditRecord(phone, order, {
    Request: 'Replace the expansion vessel and bleed all radiators.',
  });
  const fieldDefs = agenda.fieldDefs.map(field =>
    field.key === 'request' ? { ...field, maxLength: 45 } : field,
  );
  await mainSystem.upsert('agendas', { ...agenda, fieldDefs });
  await openSyncStatus(phone);
  await phone.setConnection('wifi');
  return order;
}

/** Refuses the first event about `recordId`, once the phone has sent it. */
export async function rejectRecordEvent(mainSystem: MainSystem, recordId: string, message: string) {
  let since: string | undefined;
  await expect(async () => {
    const { data } = await mainSystem.integration.get('/events', { params: { since } });
    since = data.cursor;
    const event = data.events.find(({ entityId }: { entityId: string }) => entityId === recordId);
    expect(event).toBeDefined();
    await mainSystem.integration.post('/rejections', { eventId: event.id, message });
  }).toPass();
}
