import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function executeSql(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<QueryResult> {
  const url = new URL(databaseUrl);
  // Matches the server's driver: libpq defaults to the operating system user, pg only to $USER.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({ connectionString: url.href });
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

function executeMaintenanceSql(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<QueryResult> {
  return executeSql(replaceDatabaseName(databaseUrl, 'postgres'), sql, parameters);
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await executeMaintenanceSql(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rowCount === 1;
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await executeMaintenanceSql(
    databaseUrl,
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await executeMaintenanceSql(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
