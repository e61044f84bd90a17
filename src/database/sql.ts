import type { SqlValue } from '../services/sqlite';
import type { Transaction } from './database';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** The right-hand side of `IN` for a list of any length, bound as one JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export function joinConditions(conditions: readonly SqlFragment[]): SqlFragment {
  return {
    sql: conditions.map(condition => condition.sql).join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}

/** Returns `(?,?,?)` with one placeholder for each of `values`. */
export function buildPlaceholders(values: readonly unknown[]): string {
  return `(${values.map(() => '?').join()})`;
}

/** SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAMETER_COUNT = 32_766;

/** Appends a VALUES clause to `insertSql`. Each statement is a call into native code, so they are as few as possible. */
export async function insertRows(
  transaction: Transaction,
  insertSql: string,
  rows: readonly SqlValue[][],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const placeholders = buildPlaceholders(rows[0]);
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / rows[0].length);
  for (let offset = 0; offset < rows.length; offset += chunkSize) {
    const chunk = rows.slice(offset, offset + chunkSize);
    await transaction.execute(
      `${insertSql} VALUES ${chunk.map(() => placeholders).join()}`,
      // `flat` is 40 times slower.
      ([] as SqlValue[]).concat(...chunk),
    );
  }
}
