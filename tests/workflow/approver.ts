import { randomUUID } from 'node:crypto';
import { getAssignedTask, getTaskPage } from '../../src/repositories/tasks';
import type { TaskDecision } from '../../src/types/changes';
import type { TaskFilter } from '../../src/types/tasks';
import { decideTask } from '../../src/usecases/decideTask';
import type { TestClient } from '../support/testClient';
import type { TestCompany } from '../support/testCompany';

/** Signs in an approver who has synced `tasks`, all on one record. */
export async function setUpApprover(company: TestCompany, tasks: object[] = [{}]) {
  const agendaId = await company.createAgenda({
    fieldDefs: [{ key: 'supplier', label: 'Supplier', type: 'text', showInSummary: true }],
  });
  const access = { agendaIds: [agendaId], rights: ['tasks:act'] };
  const userId = await company.createUser(access);
  const colleagueId = await company.createUser(access);
  const recordId = await company.createRecord({
    agendaId,
    title: 'Žádost o převod',
    key: 'PR-0008',
    values: { supplier: 'Chlazení Morava' },
  });
  const items = tasks.map(task => ({
    id: randomUUID(),
    recordId,
    assigneeId: userId,
    step: 'Approve purchase',
    ...task,
  }));
  await company.upsert('tasks', items);
  const client = await company.signIn(userId);
  await client.sync();
  const taskIds = items.map(item => item.id);
  return { client, userId, colleagueId, recordId, taskIds, taskId: taskIds[0] };
}

export async function requireTask(client: TestClient, taskId: string) {
  const task = await getAssignedTask(client.account.database, taskId);
  if (!task) {
    throw new Error(`Task ${taskId} is not assigned to the user.`);
  }
  return task;
}

export async function submitDecision(
  client: TestClient,
  taskId: string,
  decision: Partial<TaskDecision> = {},
) {
  const { record } = await requireTask(client, taskId);
  return decideTask(client.account, {
    taskId,
    baseRecord: record,
    state: 'approved',
    comment: null,
    targetUserId: null,
    ...decision,
  });
}

export async function listSteps(client: TestClient, filter: Partial<TaskFilter> = {}) {
  const page = await getTaskPage(
    client.account.database,
    { isOpen: true, search: '', ...filter },
    null,
  );
  return page.items.map(task => task.step);
}
