import type { TaskActionRequest } from '../../api/generated';

export interface TaskDecision {
  state: TaskActionRequest['state'];
  comment: string | null;
  targetUserId: string | null;
}

export interface WorkflowPayloads {
  agendaAction: { actionId: string; label: string; toStatus: string | null };
  taskAction: TaskDecision & { taskId: string; step: string };
}
