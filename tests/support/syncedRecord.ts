import type { TestCompany } from './testCompany';

/** Creates an agenda with the record "Pump 7", and a client that has synced it. */
export async function setUpSyncedRecord(
  company: TestCompany,
  recordFields: Record<string, unknown> = {},
) {
  const agendaId = await company.createAgenda();
  const recordId = await company.createRecord({ agendaId, title: 'Pump 7', ...recordFields });
  const client = await company.signInNewUser({ agendaIds: [agendaId] });
  await client.sync();
  return {
    agendaId,
    recordId,
    client,
    userId: client.account.userId,
    transport: client.device.transport,
  };
}
