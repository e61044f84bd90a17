import type { UseQueryResult } from '@tanstack/react-query';
import type { Agenda } from '../api/generated';
import { type AgendaCounts, getAgenda, getAgendaCounts, getAgendas } from '../repositories/agendas';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useAgendas(): UseQueryResult<Agenda[]> {
  return useDatabaseQuery({ queryKey: ['agendas'], tables: ['agendas'], read: getAgendas });
}

export function useAgenda(agendaId: string | null | undefined): UseQueryResult<Agenda | null> {
  return useDatabaseQuery({
    queryKey: ['agenda', agendaId],
    tables: ['agendas'],
    read: async database => (agendaId ? getAgenda(database, agendaId) : null),
  });
}

export function useAgendaCounts(): UseQueryResult<Record<string, AgendaCounts>> {
  return useDatabaseQuery({
    queryKey: ['agendaCounts'],
    tables: ['agendas', 'records', 'pending_changes'],
    read: getAgendaCounts,
  });
}
