import type { Agenda } from '../api/generated';
import type { SqlReader, Transaction } from '../database/database';
import { insertRows } from '../database/sql';

export interface AgendaCounts {
  recordCount: number;
  unsyncedCount: number;
}

const REVOKED_RIGHTS = {
  canCreate: false,
  canUpdate: false,
  canDelete: false,
  canEditStatus: false,
  actions: [],
} satisfies Partial<Agenda>;

async function queryAgendas(
  reader: SqlReader,
  clauses: string,
  parameters: string[] = [],
): Promise<Agenda[]> {
  const rows = await reader.query<{ agenda: string }>(
    `SELECT agenda FROM agendas ${clauses}`,
    parameters,
  );
  return rows.map(row => JSON.parse(row.agenda) as Agenda);
}

/** Returns the granted agendas in the server's order. */
export function getAgendas(reader: SqlReader): Promise<Agenda[]> {
  return queryAgendas(reader, 'WHERE position IS NOT NULL ORDER BY position');
}

/** Also returns a revoked agenda that is still stored, with no rights. */
export async function getAgenda(reader: SqlReader, agendaId: string): Promise<Agenda | null> {
  const agendas = await queryAgendas(reader, 'WHERE id = ?', [agendaId]);
  return agendas.at(0) ?? null;
}

export async function getAgendasById(reader: SqlReader): Promise<Map<string, Agenda>> {
  const agendas = await queryAgendas(reader, '');
  return new Map(agendas.map(agenda => [agenda.id, agenda]));
}

export async function getAgendaCounts(reader: SqlReader): Promise<Record<string, AgendaCounts>> {
  const rows = await reader.query<AgendaCounts & { id: string }>(
    `SELECT id,
       (SELECT count(*) FROM records WHERE agenda_id = agendas.id AND is_hidden = 0) AS recordCount,
       (SELECT count(*) FROM pending_changes WHERE agenda_id = agendas.id) AS unsyncedCount
     FROM agendas`,
  );
  return Object.fromEntries(rows.map(({ id, ...counts }) => [id, counts]));
}

/** A revoked agenda's definition stays for as long as a change or a draft refers to it. */
export async function replaceAgendas(transaction: Transaction, agendas: Agenda[]): Promise<void> {
  await transaction.execute(
    `DELETE FROM agendas
     WHERE NOT EXISTS (SELECT 1 FROM pending_changes WHERE agenda_id = agendas.id)
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(content, json_quote(agendas.id)))`,
  );
  await transaction.execute('UPDATE agendas SET position = NULL, agenda = json_patch(agenda, ?)', [
    JSON.stringify(REVOKED_RIGHTS),
  ]);
  await insertRows(
    transaction,
    'INSERT OR REPLACE INTO agendas (id, position, agenda)',
    agendas.map((agenda, index) => [agenda.id, index, JSON.stringify(agenda)]),
  );
}
