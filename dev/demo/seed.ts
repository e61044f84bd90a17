import type { AxiosInstance } from 'axios';
import { upsertItems } from '../stack/integrationClient';
import { DEMO_AGENDAS } from './agendas';
import { seedDocuments } from './documents';
import { buildDemoRecords } from './records';
import { seedTasks } from './tasks';
import { seedTransfers } from './transfers';
import { DEMO_PASSWORD, DEMO_USERS, type DemoUser } from './users';

export function toUserItem(user: DemoUser): object {
  const { systemLogin, displayName, email, agendaIds, rights, terminalId } = user;
  const profile = { systemLogin, displayName, email, agendaIds, rights, terminalId };
  return { ...profile, id: systemLogin, password: DEMO_PASSWORD };
}

export async function seedDemoData(integration: AxiosInstance): Promise<void> {
  await upsertItems(integration, 'agendas', DEMO_AGENDAS);
  await upsertItems(integration, 'users', DEMO_USERS.map(toUserItem));
  await upsertItems(integration, 'records', buildDemoRecords());
  await seedTasks(integration);
  await seedDocuments(integration);
  await seedTransfers(integration);
}
