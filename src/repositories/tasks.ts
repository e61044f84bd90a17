import type { WorkflowTask } from '../api/generated';
import type { SqlReader } from '../database/database';
import type { ChangeWithBase } from '../types/changes';
import type { Page } from '../types/pages';
import type { AssignedTask, TaskFilter } from '../types/tasks';
import { splitSearchWords } from '../utils/searchWords';
import { getTaskSortValue } from '../utils/taskDates';
import { getEntityChanges } from './pendingChanges';
import { addReferenceTitles } from './recordReferences';
import { getRecords } from './records';

const PAGE_SIZE = 50;
const SELECT_INDEX_ROWS =
  'SELECT id, record_id AS recordId, sort_value AS sortValue FROM assigned_tasks';

export interface TaskCursor {
  id: string;
  sortValue: number;
}

interface TaskIndexRow extends TaskCursor {
  recordId: string;
}

const START_CURSOR: TaskCursor = { id: '', sortValue: Number.MIN_SAFE_INTEGER };

async function getChangesByTaskId(
  reader: SqlReader,
  recordIds: string[],
): Promise<Map<string, ChangeWithBase<'taskAction'>>> {
  const changes = await getEntityChanges(reader, recordIds);
  return new Map(
    changes
      .filter(change => change.kind === 'taskAction')
      .map(change => [change.payload.taskId, change]),
  );
}

async function getAssignedTasks(reader: SqlReader, rows: TaskIndexRow[]): Promise<AssignedTask[]> {
  const recordIds = rows.map(row => row.recordId);
  const records = await addReferenceTitles(reader, await getRecords(reader, recordIds));
  const changes = await getChangesByTaskId(reader, recordIds);
  return rows.flatMap(row => {
    const record = records.find(({ id }) => id === row.recordId);
    const task = record?.tasks.find(({ id }) => id === row.id);
    return record && task ? [{ ...task, record, change: changes.get(task.id) ?? null }] : [];
  });
}

/** Lists open tasks by due date, or done tasks with the latest first. Each search word must occur. */
export async function getTaskPage(
  reader: SqlReader,
  filter: TaskFilter,
  cursor: TaskCursor | null,
): Promise<Page<AssignedTask, TaskCursor>> {
  const words = splitSearchWords(filter.search);
  const { sortValue, id } = cursor ?? START_CURSOR;
  const rows = await reader.query<TaskIndexRow>(
    `${SELECT_INDEX_ROWS}
     WHERE is_open = ? AND (sort_value, id) > (?, ?) ${'AND instr(search_text, ?) '.repeat(words.length)}
     ORDER BY sort_value, id LIMIT ${PAGE_SIZE}`,
    [Number(filter.isOpen), sortValue, id, ...words],
  );
  return {
    items: await getAssignedTasks(reader, rows),
    nextCursor: rows.at(PAGE_SIZE - 1) ?? null,
  };
}

export async function getAssignedTask(
  reader: SqlReader,
  taskId: string,
): Promise<AssignedTask | null> {
  const rows = await reader.query<TaskIndexRow>(`${SELECT_INDEX_ROWS} WHERE id = ?`, [taskId]);
  const tasks = await getAssignedTasks(reader, rows);
  return tasks.at(0) ?? null;
}

export async function countOpenTasks(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ count: number }>(
    'SELECT count(*) AS count FROM assigned_tasks WHERE is_open = 1',
  );
  return row.count;
}

/** Returns the open task that follows `openTask` in the list. The first one follows the last. */
export async function getNextOpenTaskId(
  reader: SqlReader,
  openTask: WorkflowTask,
): Promise<string | null> {
  const rows = await reader.query<TaskIndexRow>(
    `${SELECT_INDEX_ROWS} WHERE is_open = 1
     ORDER BY (sort_value, id) <= (?, ?), sort_value, id LIMIT 1`,
    [getTaskSortValue(openTask), openTask.id],
  );
  return rows.at(0)?.id ?? null;
}
