import type { BusinessRecord, DirectoryUser, WorkflowTask } from '../api/generated';
import type { PendingChange } from '../types/changes';
import type { AssignedTask } from '../types/tasks';

type RefusalReason =
  | 'recordChanged'
  | 'changesNotPulled'
  | 'withdrawn'
  | 'alreadyActed'
  | 'targetNotEligible'
  | 'forbidden'
  | 'other';

const REFUSAL_REASONS_BY_CODE: Partial<Record<string, RefusalReason>> = {
  version_conflict: 'recordChanged',
  task_withdrawn: 'withdrawn',
  task_already_acted: 'alreadyActed',
  target_not_eligible: 'targetNotEligible',
  forbidden: 'forbidden',
};

/** Whether `user` is another active user who may see `record` and act on its tasks. */
export function canReceiveTask(
  user: DirectoryUser,
  task: WorkflowTask,
  record: BusinessRecord,
): boolean {
  const canReadRecord =
    !record.readerIds || record.readerIds.includes(user.id) || record.ownerId === user.id;
  return (
    user.active &&
    user.id !== task.assigneeId &&
    user.taskAgendaIds.includes(record.agendaId) &&
    canReadRecord
  );
}

/** Explains why the server refused `change`, given what is known about `task` by now. */
export function getRefusalReason(
  task: AssignedTask,
  change: PendingChange<'taskAction'>,
): RefusalReason {
  if (task.state !== 'open') {
    return task.state === 'withdrawn' ? 'withdrawn' : 'alreadyActed';
  }
  const { code = '', status } = change.error ?? {};
  if (status === 409 && code === 'version_conflict' && task.record.version === change.baseVersion) {
    return 'changesNotPulled';
  }
  return REFUSAL_REASONS_BY_CODE[code] ?? 'other';
}
