import { type ApiServer, startApiServer } from '../../dev/stack/apiServer';
import type { ServerEnvironment } from '../../dev/stack/environment';
import { findFreePort } from '../../dev/stack/ports';
import { createTemporaryEnvironment } from '../../dev/stack/temporaryEnvironment';

interface TestServerOptions {
  environment?: NodeJS.ProcessEnv;
  uvicornArguments?: string[];
}

export interface TestServer extends ApiServer {
  databaseUrl: string;
  environment: ServerEnvironment;
}

/** Starts the API on an empty database, which `stop` drops. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const temporaryEnvironment = await createTemporaryEnvironment();
  const environment = { ...temporaryEnvironment.environment, ...options.environment };
  const server = await startApiServer({ ...options, environment, port: await findFreePort() });
  return {
    ...server,
    databaseUrl: environment.DATABASE_URL,
    environment,
    async stop() {
      await server.stop();
      await temporaryEnvironment.remove();
    },
  };
}
