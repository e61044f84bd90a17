import type { SqlReader } from '../database/database';
import { JSON_LIST } from '../database/sql';
import type { ListedRecord, ReferenceTitles } from '../types/records';
import { listReferencedIds } from '../utils/recordPatch';
import { getAgendasById } from './agendas';

/** Returns the titles by record id. A record that is not cached has no entry. */
export async function getRecordTitles(
  reader: SqlReader,
  recordIds: readonly string[],
): Promise<Record<string, string>> {
  const rows = await reader.query<{ id: string; title: string }>(
    `SELECT id, listed_part ->> 'title' AS title FROM records WHERE id IN ${JSON_LIST} AND is_hidden = 0`,
    [JSON.stringify(recordIds)],
  );
  return Object.fromEntries(rows.map(row => [row.id, row.title]));
}

export async function addReferenceTitles<Item extends ListedRecord>(
  reader: SqlReader,
  records: readonly Item[],
): Promise<(Item & ReferenceTitles)[]> {
  const agendas = await getAgendasById(reader);
  const referencedIds = records.map(record =>
    listReferencedIds(agendas.get(record.agendaId), record),
  );
  const titles = await getRecordTitles(reader, referencedIds.flat());
  return records.map((record, index) => ({
    ...record,
    referenceTitles: Object.fromEntries(
      referencedIds[index].filter(id => Object.hasOwn(titles, id)).map(id => [id, titles[id]]),
    ),
  }));
}
