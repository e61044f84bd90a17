import type { PendingChange } from '../../src/types/changes';

export function buildChange(overrides: Partial<PendingChange<'updateRecord'>>): PendingChange {
  return {
    id: 'change',
    sequence: 1,
    kind: 'updateRecord',
    payload: {},
    entityId: 'pump',
    title: 'Pump 7',
    agendaId: 'assets',
    baseVersion: 1,
    createdId: null,
    requiredIds: [],
    state: 'waiting',
    attempts: 0,
    nextAttemptAt: null,
    error: null,
    createdAt: 0,
    ...overrides,
  };
}
