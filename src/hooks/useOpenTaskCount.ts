import { countOpenTasks } from '../repositories/tasks';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useOpenTaskCount(): number {
  const { data = 0 } = useDatabaseQuery({
    queryKey: ['openTaskCount'],
    tables: ['assigned_tasks'],
    read: countOpenTasks,
  });
  return data;
}
