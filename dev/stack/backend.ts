import path from 'node:path';
import { startMailSink } from '../mail/mailSink';
import { startFakeTerminal } from '../terminal/fakeTerminal';
import { type ApiServer, startApiServer } from './apiServer';
import type { ServerEnvironment } from './environment';
import { startServerProcess } from './serverProcess';

export type StackPorts = Record<'api' | 'terminal' | 'smtp' | 'mailbox' | 'preview', number>;

export interface Stoppable {
  stop(): Promise<void>;
}

interface BackendOptions {
  environment: ServerEnvironment;
  ports: StackPorts;
  dataDirectory: string;
}

/** Starts the API, the Celery worker and beat, the fake terminal and the SMTP sink. */
export async function startBackend(options: BackendOptions): Promise<ApiServer> {
  const { ports, dataDirectory } = options;
  const terminal = await startFakeTerminal({ port: ports.terminal });
  const mailSink = await startMailSink({ smtpPort: ports.smtp, httpPort: ports.mailbox });
  const environment = {
    ...terminal.serverEnvironment,
    ...mailSink.serverEnvironment,
    ...options.environment,
  };

  const api = await startApiServer({ environment, port: ports.api });
  const celery = ['celery', '--quiet', '--app=tereno.worker'];
  const worker = startServerProcess(
    [...celery, 'worker', '--pool=solo', '--without-mingle', '--without-gossip'],
    environment,
  );
  const beat = startServerProcess(
    [...celery, 'beat', `--schedule=${path.join(dataDirectory, 'beat-schedule')}`],
    environment,
  );

  return {
    ...api,
    async stop() {
      await Promise.all([beat.stop(), worker.stop(), api.stop()]);
      await Promise.all([terminal.stop(), mailSink.stop()]);
    },
  };
}
