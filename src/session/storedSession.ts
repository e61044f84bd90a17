import { z } from 'zod';
import type { Services } from '../services';

const STORAGE_KEY = 'session';

const identitySchema = z.object({
  serverUrl: z.string(),
  userId: z.string(),
  systemLogin: z.string(),
});

const storedSessionSchema = z.union([
  // `signingOut` lets the next launch finish a sign-out that was interrupted.
  identitySchema.extend({ state: z.enum(['active', 'expired', 'signingOut']) }),
  z.object({ state: z.literal('signedOut'), serverUrl: z.string() }),
]);

export type Identity = z.infer<typeof identitySchema>;

type StoredSession = z.infer<typeof storedSessionSchema>;

export async function getStoredSession({
  buildConfig,
  keyValueStorage,
}: Services): Promise<StoredSession> {
  const json = await keyValueStorage.getItem(STORAGE_KEY);
  return json === null
    ? { state: 'signedOut', serverUrl: buildConfig.defaultServerUrl }
    : storedSessionSchema.parse(JSON.parse(json));
}

export function saveStoredSession(
  { keyValueStorage }: Services,
  session: StoredSession,
): Promise<void> {
  return keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}
