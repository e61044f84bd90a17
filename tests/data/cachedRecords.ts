import type { Agenda, BusinessRecord } from '../../src/api/generated';
import type { Database } from '../../src/database/database';
import { replaceAgendas } from '../../src/repositories/agendas';
import { storeServerRecords } from '../../src/sync/recordCache';
import { buildBlankRecord } from '../../src/usecases/recordWrites';

export const AGENDA_ID = 'orders';

const AGENDA = {
  id: AGENDA_ID,
  statuses: [{ value: 'new' }],
  fieldDefs: [
    { key: 'note', type: 'text' },
    { key: 'customer', type: 'reference' },
    { key: 'amount', type: 'number', showInSummary: true },
    { key: 'currency', type: 'text' },
  ],
} as Agenda;

/** Stores records as a pull would. Each one's default id is its index, as is its time in seconds. */
export function cacheRecords(database: Database, records: Partial<BusinessRecord>[]) {
  return database.transaction(async transaction => {
    await replaceAgendas(transaction, [AGENDA]);
    await storeServerRecords(
      transaction,
      records.map((fields, index) => ({
        ...buildBlankRecord(AGENDA, String(index), 'jana'),
        updatedAt: new Date(index * 1000).toISOString(),
        ...fields,
      })),
    );
  });
}
