import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY, VENV_BIN_DIRECTORY } from './paths';

export interface ServerProcess {
  pid: number | undefined;
  hasExited(): boolean;
  stop(): Promise<void>;
}

/** Runs a program of the server's virtual environment to completion. */
export async function runServerCommand(
  [program, ...programArguments]: string[],
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  await promisify(execFile)(path.join(VENV_BIN_DIRECTORY, program), programArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
}

/** Starts a long-running program of the server's virtual environment. */
export function startServerProcess(
  [program, ...programArguments]: string[],
  environment: NodeJS.ProcessEnv,
): ServerProcess {
  const child = spawn(path.join(VENV_BIN_DIRECTORY, program), programArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');
  return {
    pid: child.pid,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
