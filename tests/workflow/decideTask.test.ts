import { countOpenTasks } from '../../src/repositories/tasks';
import { findRecordDifferences } from '../../src/utils/recordDifferences';
import { getRefusalReason } from '../../src/utils/taskRules';
import type { TestClient } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';
import { listSteps, requireTask, setUpApprover, submitDecision } from './approver';

const company = setUpTestCompany();

async function fetchTaskStates(recordId: string) {
  return (await company.fetchRecord(recordId)).tasks.map(task => task.state);
}

async function readRefusalReason(client: TestClient, taskId: string) {
  const task = await requireTask(client, taskId);
  return getRefusalReason(task, task.change!);
}

describe('deciding', () => {
  test('closes the task before any sync', async () => {
    const { client, taskId } = await setUpApprover(company);

    await submitDecision(client, taskId, { comment: ' Fine ' });

    expect(await requireTask(client, taskId)).toMatchObject({ state: 'approved', comment: 'Fine' });
  });

  test('40 offline decisions reach the server after a restart', async () => {
    const { client, recordId, taskIds } = await setUpApprover(company, Array(40).fill({}));
    client.device.setConnection('offline');
    for (const taskId of taskIds) {
      await submitDecision(client, taskId);
    }

    await client.restart();
    client.device.setConnection('wifi');
    await client.sync();

    expect(await fetchTaskStates(recordId)).toEqual(Array(40).fill('approved'));
    expect(await client.getChanges()).toEqual([]);
  });

  test.each([
    [{ state: 'rejected', comment: ' \n' }, 'comment_required'],
    [{ state: 'forwarded' }, 'target_required'],
  ] as const)('%j is refused with %s', async (decision, code) => {
    const { client, taskId } = await setUpApprover(company);

    await expect(submitDecision(client, taskId, decision)).rejects.toMatchObject({ code });
    expect(await client.getChanges()).toEqual([]);
  });

  test('returns the following task, then the skipped one, then none', async () => {
    const dueDates = ['01', '02', '03'].map(day => ({ dueAt: `2027-01-${day}T12:00:00Z` }));
    const { client, taskIds } = await setUpApprover(company, dueDates);

    expect(await submitDecision(client, taskIds[1])).toBe(taskIds[2]);
    expect(await submitDecision(client, taskIds[2])).toBe(taskIds[0]);
    expect(await submitDecision(client, taskIds[0])).toBeNull();
  });

  test('a forwarded task reaches its target', async () => {
    const { client, taskId, colleagueId } = await setUpApprover(company);
    const colleague = await company.signIn(colleagueId);

    await submitDecision(client, taskId, { state: 'forwarded', targetUserId: colleagueId });
    await client.sync();
    await colleague.sync();

    expect(await listSteps(colleague)).toEqual(['Approve purchase']);
  });

  test("the user's own queued edit does not return the task", async () => {
    const { client, taskId, recordId } = await setUpApprover(company);

    await client.updateRecord(recordId, { title: 'Corrected' });
    await submitDecision(client, taskId);
    await client.sync();

    expect(await fetchTaskStates(recordId)).toEqual(['approved']);
  });
});

describe('a task acts once', () => {
  test('under a double tap', async () => {
    const { client, taskId } = await setUpApprover(company);

    await Promise.allSettled([submitDecision(client, taskId), submitDecision(client, taskId)]);

    expect(await client.getChanges()).toHaveLength(1);
  });

  test('when the response is lost', async () => {
    const { client, taskId, recordId, colleagueId } = await setUpApprover(company);
    await submitDecision(client, taskId, { state: 'forwarded', targetUserId: colleagueId });
    client.device.transport.failNext(`POST /tasks/${taskId}/act`, 'dropResponse');

    await client.sync();
    await client.sync();

    expect(await fetchTaskStates(recordId)).toEqual(['forwarded', 'open']);
    expect(await client.getChanges()).toEqual([]);
  });

  test('when the response is lost and the user may no longer read the record', async () => {
    const { client, taskId, userId } = await setUpApprover(company);
    await submitDecision(client, taskId);
    client.device.transport.failNext(`POST /tasks/${taskId}/act`, 'dropResponse');
    await client.sync();
    await company.updateUser(userId, { agendaIds: [] });

    await client.sync();

    expect(await client.getChanges()).toEqual([]);
  });

  test('on two devices', async () => {
    const { client, taskId, userId } = await setUpApprover(company);
    const secondClient = await company.signIn(userId);
    await secondClient.sync();
    await submitDecision(client, taskId);
    await submitDecision(secondClient, taskId, { state: 'rejected', comment: 'No' });

    await client.sync();
    await secondClient.sync();

    expect((await requireTask(secondClient, taskId)).state).toBe('approved');
    expect(await readRefusalReason(secondClient, taskId)).toBe('alreadyActed');
  });
});

describe('when the record changed since the user saw it', () => {
  async function setUpOutdatedDecision() {
    const approver = await setUpApprover(company);
    await submitDecision(approver.client, approver.taskId, { comment: 'Fine' });
    await company.updateRecord(approver.recordId, { values: { supplier: 'Other' } });
    return approver;
  }

  test('the task returns with its comment and the differences', async () => {
    const { client, taskId } = await setUpOutdatedDecision();

    await client.sync();

    const { record, change } = await requireTask(client, taskId);
    expect(await countOpenTasks(client.account.database)).toBe(1);
    expect(change?.payload.comment).toBe('Fine');
    expect(findRecordDifferences(change!.baseRecord!, record)).toEqual([
      { key: 'supplier', before: 'Chlazení Morava', after: 'Other' },
    ]);
  });

  test('the user is asked to sync until the differences arrive', async () => {
    const { client, taskId } = await setUpOutdatedDecision();
    client.device.transport.failNext('GET /changes', 'dropRequest');

    await client.sync();
    expect(await readRefusalReason(client, taskId)).toBe('changesNotPulled');

    await client.sync();
    expect(await readRefusalReason(client, taskId)).toBe('recordChanged');
  });

  test('a new decision replaces the refused one', async () => {
    const { client, taskId, recordId } = await setUpOutdatedDecision();
    await client.sync();

    await submitDecision(client, taskId);
    await client.sync();

    expect(await fetchTaskStates(recordId)).toEqual(['approved']);
    expect(await client.getChanges()).toEqual([]);
  });
});

describe('a queued decision is refused with a reason', () => {
  test('when the task was withdrawn', async () => {
    const { client, taskId } = await setUpApprover(company);
    await submitDecision(client, taskId);
    await company.upsert('tasks', [{ id: taskId, state: 'withdrawn' }]);

    await client.sync();

    expect(await readRefusalReason(client, taskId)).toBe('withdrawn');
  });

  test('when the edit that the user saw was undone', async () => {
    const { client, taskId, recordId, userId } = await setUpApprover(company);
    await client.updateRecord(recordId, { values: { supplier: 'Other' } });
    await submitDecision(client, taskId);
    await company.updateUser(userId, { rights: ['tasks:act'] });

    await client.sync();

    expect(await fetchTaskStates(recordId)).toEqual(['open']);
    expect(await readRefusalReason(client, taskId)).toBe('recordChanged');
  });

  test('when the user lost the right', async () => {
    const { client, taskId, userId } = await setUpApprover(company);
    await submitDecision(client, taskId);
    await company.updateUser(userId, { rights: [] });

    await client.sync();

    expect(await readRefusalReason(client, taskId)).toBe('forbidden');
  });

  test('when the target of a forward was deactivated', async () => {
    const { client, taskId, colleagueId } = await setUpApprover(company);
    await submitDecision(client, taskId, { state: 'forwarded', targetUserId: colleagueId });
    await company.updateUser(colleagueId, { active: false });

    await client.sync();

    expect(await readRefusalReason(client, taskId)).toBe('targetNotEligible');
  });
});
