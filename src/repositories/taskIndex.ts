import type { Agenda, BusinessRecord, WorkflowTask } from '../api/generated';
import type { Transaction } from '../database/database';
import { insertRows, JSON_LIST } from '../database/sql';
import { foldAccents } from '../utils/foldAccents';
import { isSummaryField } from '../utils/recordFields';
import { getTaskSortValue } from '../utils/taskDates';
import { getAgendasById } from './agendas';
import { getIndexedFields } from './indexedFields';
import { foldSearchedValues } from './recordSearch';
import { getCurrentUser } from './users';

function buildTaskSearchText(task: WorkflowTask, record: BusinessRecord, agenda?: Agenda): string {
  const { searchedKeys } = getIndexedFields(agenda?.fieldDefs.filter(isSummaryField));
  return `${foldAccents(task.step)} ${foldSearchedValues(record, searchedKeys)}`;
}

/** Replaces the `assigned_tasks` rows of `recordIds` with the user's tasks in `visibleRecords`. */
export async function indexTasks(
  transaction: Transaction,
  recordIds: readonly string[],
  visibleRecords: readonly BusinessRecord[],
): Promise<void> {
  await transaction.execute(`DELETE FROM assigned_tasks WHERE record_id IN ${JSON_LIST}`, [
    JSON.stringify(recordIds),
  ]);
  const recordsWithTasks = visibleRecords.filter(record => record.tasks.length > 0);
  if (recordsWithTasks.length === 0) {
    return;
  }
  const user = await getCurrentUser(transaction);
  const agendas = await getAgendasById(transaction);
  const rows = recordsWithTasks.flatMap(record =>
    record.tasks
      .filter(task => task.assigneeId === user.id)
      .map(task => [
        Number(task.state === 'open'),
        getTaskSortValue(task),
        task.id,
        record.id,
        buildTaskSearchText(task, record, agendas.get(record.agendaId)),
      ]),
  );
  await insertRows(
    transaction,
    'INSERT OR REPLACE INTO assigned_tasks (is_open, sort_value, id, record_id, search_text)',
    rows,
  );
}
