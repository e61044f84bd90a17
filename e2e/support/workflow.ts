import type { WorkflowTask } from '../../src/api/generated';
import type { MainSystem } from './mainSystem';
import type { Phone } from './phone';

/** Creates an agenda of purchase requests with two approvers, Jana and Petr. */
export async function createApprovers(mainSystem: MainSystem) {
  const agenda = await mainSystem.createAgenda('purchase-requests');
  const access = { agendaIds: [agenda.id], rights: ['tasks:act'] };
  const jana = await mainSystem.createUser(access);
  const petr = await mainSystem.createUser({ ...access, displayName: 'Petr Dvořák' });

  /** Assigns Jana a task on a copy of a demo record. */
  async function createTask(demoRecordId = 'purchase-1', fields: object = {}) {
    const record = await mainSystem.createRecord(demoRecordId, { agendaId: agenda.id });
    const task = {
      id: `task-${record.id}`,
      recordId: record.id,
      assigneeId: jana.id,
      step: 'Approve purchase',
    };
    await mainSystem.upsert('tasks', { ...task, ...fields });
    return { ...task, record };
  }

  return { jana, petr, createTask };
}

export async function openTask(phone: Phone, { record }: { record: { title: string } }) {
  await phone.openTab('Tasks');
  await phone.app.getByRole('button', { name: record.title }).click();
}

export async function expectServerTasks(
  mainSystem: MainSystem,
  recordId: string,
  expectedTasks: Partial<WorkflowTask>[],
) {
  await mainSystem.expectRecord(recordId, { tasks: expectedTasks });
}
