import type { DirectoryUser, User } from '../api/generated';
import type { SqlReader, Transaction } from '../database/database';
import { insertRows } from '../database/sql';
import { foldAccents } from '../utils/foldAccents';

/** Sign-in stores the profile before it opens the session, so the row always exists. */
export async function getCurrentUser(reader: SqlReader): Promise<User> {
  const [row] = await reader.query<{ user: string }>('SELECT user FROM profile');
  return JSON.parse(row.user) as User;
}

export function saveCurrentUser(transaction: Transaction, user: User): Promise<void> {
  return transaction.execute('INSERT OR REPLACE INTO profile (id, user) VALUES (?, ?)', [
    user.id,
    JSON.stringify(user),
  ]);
}

export async function getUserDirectory(reader: SqlReader): Promise<DirectoryUser[]> {
  const rows = await reader.query<{ user: string }>(
    'SELECT user FROM directory_users ORDER BY sort_name',
  );
  return rows.map(row => JSON.parse(row.user) as DirectoryUser);
}

export async function replaceUserDirectory(
  transaction: Transaction,
  users: DirectoryUser[],
): Promise<void> {
  await transaction.execute('DELETE FROM directory_users');
  await insertRows(
    transaction,
    'INSERT INTO directory_users (id, sort_name, user)',
    users.map(user => [user.id, foldAccents(user.displayName), JSON.stringify(user)]),
  );
}
