import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { ROOT_DIRECTORY } from './paths';

export interface ServerEnvironment extends NodeJS.ProcessEnv {
  DATABASE_URL: string;
  REDIS_URL: string;
  TERENO_INTEGRATION_KEY: string;
}

export function readDevEnvironment(): ServerEnvironment {
  const defaults = parseEnv(readFileSync(path.join(ROOT_DIRECTORY, 'dev', 'dev.env'), 'utf8'));
  return { ...defaults, ...process.env } as ServerEnvironment;
}
