import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import {
  countOpenTasks,
  getAssignedTask,
  getTaskPage,
  type TaskCursor,
} from '../repositories/tasks';
import type { AssignedTask, TaskFilter } from '../types/tasks';
import { useDatabasePages, useDatabaseQuery } from './useDatabaseQuery';

const TASK_TABLES = ['assigned_tasks', 'records', 'pending_changes'];

export function useTaskList(filter: TaskFilter): UseInfiniteQueryResult<AssignedTask[]> {
  return useDatabasePages({
    queryKey: ['taskList', filter],
    tables: TASK_TABLES,
    keepsPreviousData: true,
    read: (database, cursor: TaskCursor | null) => getTaskPage(database, filter, cursor),
  });
}

/** The data is null when the task is not, or no longer, assigned to the user. */
export function useAssignedTask(taskId: string): UseQueryResult<AssignedTask | null> {
  return useDatabaseQuery({
    queryKey: ['task', taskId],
    tables: TASK_TABLES,
    read: database => getAssignedTask(database, taskId),
  });
}

export function useOpenTaskCount(): number {
  const { data = 0 } = useDatabaseQuery({
    queryKey: ['openTaskCount'],
    tables: ['assigned_tasks'],
    read: countOpenTasks,
  });
  return data;
}
