import { existsSync } from 'node:fs';
import path from 'node:path';
import { DatabaseError } from 'pg';
import type { StackPorts } from './backend';
import type { ServerEnvironment } from './environment';
import { VENV_BIN_DIRECTORY } from './paths';
import { isPortOpen } from './ports';
import { hasDatabase } from './postgres';

const DEFAULT_REDIS_PORT = 6379;

function checkServerPackages(): string | undefined {
  return existsSync(path.join(VENV_BIN_DIRECTORY, 'uvicorn'))
    ? undefined
    : "The server's packages are missing. Run: poetry -C server install";
}

async function checkPostgres(databaseUrl: string): Promise<string | undefined> {
  const { host } = new URL(databaseUrl);
  try {
    await hasDatabase(databaseUrl);
    return undefined;
  } catch (error) {
    const reason = error instanceof DatabaseError ? ` (${error.message})` : '';
    return `Cannot connect to PostgreSQL at ${host}${reason}. Start it, or set DATABASE_URL=postgresql://user:password@host:port/tereno_dev`;
  }
}

async function checkRedis(redisUrl: string): Promise<string | undefined> {
  const { host, hostname, port } = new URL(redisUrl);
  return (await isPortOpen(Number(port || DEFAULT_REDIS_PORT), hostname))
    ? undefined
    : `Cannot connect to Redis at ${host}. Start it, or set REDIS_URL.`;
}

async function checkPort([name, port]: [string, number]): Promise<string | undefined> {
  return (await isPortOpen(port))
    ? `Port ${port} (${name}) is in use. Stop the process that listens on it.`
    : undefined;
}

/** Returns one instruction for each prerequisite that is not met. */
export async function findMissingPrerequisites(
  environment: ServerEnvironment,
  ports: StackPorts,
): Promise<string[]> {
  const instructions = await Promise.all([
    checkPostgres(environment.DATABASE_URL),
    checkRedis(environment.REDIS_URL),
    ...Object.entries(ports).map(checkPort),
  ]);
  return [checkServerPackages(), ...instructions].filter(instruction => instruction !== undefined);
}
