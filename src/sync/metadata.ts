import {
  type Agenda,
  type DirectoryUser,
  fetchAgendas,
  fetchCurrentUser,
  fetchUsers,
  type User,
} from '../api/generated';
import type { Client } from '../api/generated/client';
import type { Transaction } from '../database/database';
import { replaceAgendas } from '../repositories/agendas';
import { replaceUserDirectory, saveCurrentUser } from '../repositories/users';
import { scheduleReindex } from './reindex';

export interface Metadata {
  user: User;
  agendas: Agenda[];
  directory: DirectoryUser[];
}

export async function fetchMetadata(client: Client, signal?: AbortSignal): Promise<Metadata> {
  const [user, agendas, directory] = await Promise.all([
    fetchCurrentUser({ client, signal }),
    fetchAgendas({ client, signal }),
    fetchUsers({ client, signal }),
  ]);
  return { user: user.data, agendas: agendas.data, directory: directory.data };
}

export async function storeMetadata(transaction: Transaction, metadata: Metadata): Promise<void> {
  await saveCurrentUser(transaction, metadata.user);
  await scheduleReindex(transaction, metadata.agendas);
  await replaceAgendas(transaction, metadata.agendas);
  await replaceUserDirectory(transaction, metadata.directory);
}
