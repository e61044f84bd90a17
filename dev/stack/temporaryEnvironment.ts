import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readDevEnvironment, type ServerEnvironment } from './environment';
import { dropDatabase, replaceDatabaseName } from './postgres';

export interface TemporaryEnvironment {
  environment: ServerEnvironment;
  dataDirectory: string;
  remove(): Promise<void>;
}

/** Names a database, a directory and a Redis key prefix that no other server uses. */
export async function createTemporaryEnvironment(): Promise<TemporaryEnvironment> {
  const name = `tereno_test_${randomBytes(6).toString('hex')}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tereno-'));
  const devEnvironment = readDevEnvironment();
  const environment = {
    ...devEnvironment,
    DATABASE_URL: replaceDatabaseName(devEnvironment.DATABASE_URL, name),
    TERENO_BCRYPT_ROUNDS: '4',
    TERENO_REDIS_KEY_PREFIX: `${name}:`,
    TERENO_STORAGE_DIRECTORY: path.join(dataDirectory, 'files'),
  };
  return {
    environment,
    dataDirectory,
    async remove() {
      await dropDatabase(environment.DATABASE_URL);
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
