import type { SqlReader, Transaction } from '../database/database';

export interface Draft<Content> {
  id: string;
  content: Content;
  updatedAt: number;
}

const COMMENT_ID_PREFIX = 'taskComment:';

export function getCommentDraftId(taskId: string): string {
  return COMMENT_ID_PREFIX + taskId;
}

async function queryDrafts<Content>(
  reader: SqlReader,
  condition: string,
  parameter: string,
): Promise<Draft<Content>[]> {
  const rows = await reader.query<Draft<string>>(
    `SELECT id, content, updated_at AS updatedAt FROM drafts WHERE ${condition} ORDER BY updated_at DESC`,
    [parameter],
  );
  return rows.map(row => ({ ...row, content: JSON.parse(row.content) as Content }));
}

export async function getDraft<Content>(
  reader: SqlReader,
  draftId: string,
): Promise<Draft<Content> | null> {
  const drafts = await queryDrafts<Content>(reader, 'id = ?', draftId);
  return drafts.at(0) ?? null;
}

/** Returns the drafts whose id starts with `idPrefix`, newest first. */
export function getDrafts<Content>(reader: SqlReader, idPrefix: string): Promise<Draft<Content>[]> {
  return queryDrafts(reader, 'instr(id, ?) = 1', idPrefix);
}

/** Excludes the comments of tasks that are no longer open, which no screen shows. */
export async function countActiveDrafts(reader: SqlReader): Promise<number> {
  const [{ count }] = await reader.query<{ count: number }>(
    `SELECT count(*) AS count FROM drafts
     WHERE instr(id, ?) != 1 OR id IN (SELECT ? || id FROM assigned_tasks WHERE is_open = 1)`,
    [COMMENT_ID_PREFIX, COMMENT_ID_PREFIX],
  );
  return count;
}

export function saveDraft(
  transaction: Transaction,
  draftId: string,
  content: unknown,
): Promise<void> {
  return transaction.execute(
    'INSERT OR REPLACE INTO drafts (id, content, updated_at) VALUES (?, ?, ?)',
    [draftId, JSON.stringify(content), Date.now()],
  );
}

export function deleteDraft(transaction: Transaction, draftId: string): Promise<void> {
  return transaction.execute('DELETE FROM drafts WHERE id = ?', [draftId]);
}
