import path from 'node:path';
import type { ApiServer } from './apiServer';
import { startBackend } from './backend';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { startBuiltPreviewServer } from './previewServer';
import { createTemporaryEnvironment } from './temporaryEnvironment';

export interface TemporaryStack extends ApiServer {
  previewUrl: string;
  databaseUrl: string;
}

/** Starts the backend and the built preview on free ports and an empty database. */
export async function startTemporaryStack(
  serverSettings: NodeJS.ProcessEnv = {},
): Promise<TemporaryStack> {
  const { environment, dataDirectory, remove } = await createTemporaryEnvironment();
  const ports = {
    api: await findFreePort(),
    terminal: await findFreePort(),
    smtp: await findFreePort(),
    mailbox: await findFreePort(),
    preview: await findFreePort(),
  };
  const preview = await startBuiltPreviewServer(ports, path.join(dataDirectory, 'preview'));
  const backend = await startBackend({
    environment: { ...environment, ...serverSettings },
    ports,
    dataDirectory,
  });
  return {
    ...backend,
    previewUrl: `http://${LOOPBACK_HOST}:${ports.preview}`,
    databaseUrl: environment.DATABASE_URL,
    async stop() {
      await preview.stop();
      await backend.stop();
      await remove();
    },
  };
}
