import type { WorkflowTask } from '../api/generated';
import { countCalendarDays } from './dateOnly';

type TaskGroup = 'overdue' | 'today' | 'tomorrow' | 'later' | 'noDueDate' | 'yesterday' | 'earlier';

interface OverdueDuration {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
}

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns when the task was closed, or else created, in epoch milliseconds. */
function getTaskActivityTime(task: WorkflowTask): number {
  return Date.parse(task.actedAt ?? task.createdAt);
}

/** Ascending values order open tasks by due date, and closed tasks from the latest. */
export function getTaskSortValue(task: WorkflowTask): number {
  if (task.state !== 'open') {
    return -getTaskActivityTime(task);
  }
  return task.dueAt ? Date.parse(task.dueAt) : Number.MAX_SAFE_INTEGER;
}

function getDueGroup(dueAt: Date, now: Date): TaskGroup {
  if (dueAt < now) {
    return 'overdue';
  }
  const dayCount = countCalendarDays(now, dueAt);
  if (dayCount === 0) {
    return 'today';
  }
  return dayCount === 1 ? 'tomorrow' : 'later';
}

function getClosedGroup(closedAt: Date, now: Date): TaskGroup {
  const dayCount = countCalendarDays(closedAt, now);
  if (dayCount <= 0) {
    return 'today';
  }
  return dayCount === 1 ? 'yesterday' : 'earlier';
}

export function getTaskGroup(task: WorkflowTask, now: Date): TaskGroup {
  if (task.state !== 'open') {
    return getClosedGroup(new Date(getTaskActivityTime(task)), now);
  }
  return task.dueAt ? getDueGroup(new Date(task.dueAt), now) : 'noDueDate';
}

/** Returns the time since `dueAt` in the largest unit that it fills. */
export function getOverdueDuration(dueAt: Date, now: Date): OverdueDuration {
  const minutes = Math.ceil((now.getTime() - dueAt.getTime()) / MILLISECONDS_PER_MINUTE);
  if (minutes < 60) {
    return { unit: 'minutes', count: minutes };
  }
  const hours = Math.floor(minutes / 60);
  return hours <= 24
    ? { unit: 'hours', count: hours }
    : { unit: 'days', count: countCalendarDays(dueAt, now) };
}

/** Orders a record's tasks for its history: the open ones, then the closed ones from the latest. */
export function sortTaskHistory(tasks: readonly WorkflowTask[]): WorkflowTask[] {
  return [...tasks].sort(
    (first, second) =>
      Number(second.state === 'open') - Number(first.state === 'open') ||
      getTaskSortValue(first) - getTaskSortValue(second),
  );
}
