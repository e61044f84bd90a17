import { countOpenTasks, getTaskPage } from '../../src/repositories/tasks';
import { setUpTestCompany } from '../support/testCompany';
import { listSteps, setUpApprover } from './approver';

const company = setUpTestCompany();

test('open tasks are ordered by due date, with undated ones last', async () => {
  const { client } = await setUpApprover(company, [
    { step: 'Undated' },
    { step: 'Second', dueAt: '2027-02-01T12:00:00Z' },
    { step: 'First', dueAt: '2027-01-01T12:00:00Z' },
    { step: 'Closed', state: 'approved' },
  ]);

  expect(await listSteps(client)).toEqual(['First', 'Second', 'Undated']);
});

test('done tasks are ordered from the latest', async () => {
  const { client } = await setUpApprover(company, [
    { step: 'Older', state: 'approved', actedAt: '2027-01-01T12:00:00Z' },
    { step: 'Newer', state: 'withdrawn', actedAt: '2027-01-02T12:00:00Z' },
    { step: 'Open' },
  ]);

  expect(await listSteps(client, { isOpen: false })).toEqual(['Newer', 'Older']);
});

test('pages cover tasks with equal due dates once each', async () => {
  const { client, taskIds } = await setUpApprover(company, Array(60).fill({}));
  const filter = { isOpen: true, search: '' };

  const firstPage = await getTaskPage(client.account.database, filter, null);
  const lastPage = await getTaskPage(client.account.database, filter, firstPage.nextCursor);

  expect([...firstPage.items, ...lastPage.items].map(task => task.id)).toEqual(taskIds.sort());
  expect(lastPage.nextCursor).toBeNull();
});

test.each([
  ['zadost', 1],
  ['PŘEVOD  approve', 1],
  ['pr-0008', 1],
  ['chlazeni', 1],
  ['zadost invoice', 0],
  ['%', 0],
])('a search for "%s" finds %i tasks', async (search, expectedCount) => {
  const { client } = await setUpApprover(company);

  expect(await listSteps(client, { search })).toHaveLength(expectedCount);
});

test('a reassigned task leaves the count', async () => {
  const { client, taskId, colleagueId } = await setUpApprover(company, [{}, {}]);
  await company.upsert('tasks', [{ id: taskId, assigneeId: colleagueId }]);

  await client.sync();

  expect(await countOpenTasks(client.account.database)).toBe(1);
});

test('the tasks of a deleted record leave the count', async () => {
  const { client, recordId } = await setUpApprover(company);

  await client.deleteRecord(recordId);

  expect(await countOpenTasks(client.account.database)).toBe(0);
});

test('the tasks of a revoked agenda leave the count', async () => {
  const { client, userId } = await setUpApprover(company);
  await company.updateUser(userId, { agendaIds: [] });

  await client.sync();

  expect(await countOpenTasks(client.account.database)).toBe(0);
});
