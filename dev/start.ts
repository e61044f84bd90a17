import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { seedDemoData } from './demo/seed';
import { DEMO_PASSWORD, FULL_ACCESS_USER } from './demo/users';
import { type StackPorts, startBackend } from './stack/backend';
import { readDevEnvironment, type ServerEnvironment } from './stack/environment';
import { ROOT_DIRECTORY } from './stack/paths';
import { executeSql } from './stack/postgres';
import { findMissingPrerequisites } from './stack/prerequisites';
import { startPreviewServer } from './stack/previewServer';

const PORTS: StackPorts = { api: 8000, terminal: 8010, smtp: 1025, mailbox: 1080, preview: 5173 };
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

async function hasUsers(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await executeSql(databaseUrl, 'SELECT FROM users LIMIT 1');
  return rowCount === 1;
}

async function runStack(environment: ServerEnvironment): Promise<void> {
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const backend = await startBackend({ environment, ports: PORTS, dataDirectory: DATA_DIRECTORY });
  try {
    if (!(await hasUsers(environment.DATABASE_URL))) {
      console.log('Seeding demo data...');
      await seedDemoData(backend.integration);
    }
    const preview = await startPreviewServer(PORTS);
    console.log(`
Tereno is running. Ctrl-C stops it.
  App      http://localhost:${PORTS.preview}
  API      http://localhost:${PORTS.api}
  Sign in  ${FULL_ACCESS_USER.systemLogin} / ${DEMO_PASSWORD}
`);
    await stopSignal;
    await preview.stop();
  } finally {
    await backend.stop();
  }
}

async function main(): Promise<void> {
  const environment = {
    TERENO_STORAGE_DIRECTORY: path.join(DATA_DIRECTORY, 'files'),
    ...readDevEnvironment(),
  };
  const instructions = await findMissingPrerequisites(environment, PORTS);
  if (instructions.length > 0) {
    console.error(instructions.join('\n'));
    process.exit(1);
  }
  await runStack(environment);
}

void main();
