import { setTimeout as sleep } from 'node:timers/promises';
import type { AxiosInstance } from 'axios';
import type { ServerEnvironment } from './environment';
import { createIntegrationClient } from './integrationClient';
import { isPortOpen, LOOPBACK_HOST } from './ports';
import { createDatabase, hasDatabase } from './postgres';
import { runServerCommand, type ServerProcess, startServerProcess } from './serverProcess';

const POLL_INTERVAL_MS = 100;

interface ApiServerOptions {
  environment: ServerEnvironment;
  port: number;
  uvicornArguments?: string[];
}

export interface ApiServer extends ServerProcess {
  url: string;
  integration: AxiosInstance;
}

/** Creates the database if it is missing, migrates it and starts the API on it. */
export async function startApiServer({
  environment,
  port,
  uvicornArguments = [],
}: ApiServerOptions): Promise<ApiServer> {
  if (!(await hasDatabase(environment.DATABASE_URL))) {
    await createDatabase(environment.DATABASE_URL);
  }
  await runServerCommand(['alembic', 'upgrade', 'head'], environment);

  const serverProcess = startServerProcess(
    [
      'uvicorn',
      '--factory',
      'tereno.app:create_app',
      `--port=${port}`,
      '--log-level=warning',
      // Longer than Node's 5 s, so that the server never closes a connection that a client reuses.
      '--timeout-keep-alive=75',
      '--timeout-graceful-shutdown=2',
      ...uvicornArguments,
    ],
    environment,
  );
  while (!(await isPortOpen(port))) {
    if (serverProcess.hasExited()) {
      throw new Error(`uvicorn exited before it listened on port ${port}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  const url = `http://${LOOPBACK_HOST}:${port}`;
  const integration = createIntegrationClient(url, environment.TERENO_INTEGRATION_KEY);
  return { ...serverProcess, url, integration };
}
