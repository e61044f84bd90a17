import { buildLineItem } from '../../dev/demo/demoRecord';
import { expect, test } from '../support/fixtures';
import { createApprovers, openTask } from '../support/workflow';

test('task lists', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await phone.openTab('Tasks');
  await expect(phone.getText('Overdue')).toBeVisible();
  await captureScene('tasks-open');

  await phone.getTab('Done').click();
  await expect(phone.getText('Earlier')).toBeVisible();
  await captureScene('tasks-done');

  await phone.app.getByPlaceholder('Search tasks').fill('turbine');
  await expect(phone.getText('turbine')).toBeVisible();
  await captureScene('tasks-no-results');
});

test('task detail and Forward', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await openTask(phone, { record: { title: 'Refrigerant R32, 6 pcs' } });
  await expect(phone.getButton('Approve')).toBeEnabled();
  await captureScene('task-detail');

  await phone.getButton('Reject').click();
  await expect(phone.getText('Write why you are rejecting')).toBeInViewport({ ratio: 1 });
  await captureScene('task-comment-required');

  await phone.getButton('Forward').click();
  await captureScene('task-forward-users');

  await phone.app.getByRole('radio', { name: 'Eva Malá' }).click();
  await expect(phone.getButton('Forward task')).toBeVisible();
  await captureScene('task-forward-confirmation');
});

test('Forward to a namesake', async ({ phone, mainSystem, captureScene }) => {
  const { jana, petr, createTask } = await createApprovers(mainSystem);
  const { displayName, agendaIds, rights } = petr;
  const email = 'petr.dvorak.servis@example.com';
  await mainSystem.createUser({ displayName, agendaIds, rights, email });
  const task = await createTask();
  await phone.signIn(jana.id);
  await openTask(phone, task);
  await phone.getButton('Forward').click();
  await phone.app.getByRole('radio', { name: email }).click();
  await expect(phone.getButton('Forward task')).toBeVisible();
  await captureScene('task-forward-namesake');
});

test('refused decisions', async ({ phone, mainSystem, captureScene }) => {
  const { jana, createTask } = await createApprovers(mainSystem);
  const changedTask = await createTask('purchase-1', { dueAt: new Date() });
  const withdrawnTask = await createTask('purchase-2');
  await phone.signIn(jana.id);
  await phone.setConnection('offline');
  await openTask(phone, changedTask);
  await phone.getButton('Approve').click();
  await expect(phone.getText(withdrawnTask.record.key)).toBeVisible();
  await phone.getButton('Approve').click();
  await expect(phone.getText('All caught up')).toBeVisible();
  await captureScene('tasks-empty-offline');

  const lines = [buildLineItem('Refrigerant R32', 8, 4750), buildLineItem('Delivery', 1, 240)];
  await mainSystem.updateRecord(changedTask.recordId, { values: { amount: 38_240, lines } });
  await mainSystem.upsert('tasks', { id: withdrawnTask.id, state: 'withdrawn' });
  await phone.setConnection('wifi');
  await expect(phone.getText(/38,240/)).toBeVisible();
  await captureScene('tasks-returned');

  await openTask(phone, changedTask);
  await expect(phone.getButton('Approve')).toBeEnabled();
  await captureScene('task-returned');

  await phone.getButton('Back').click();
  await phone.getTab('Done').click();
  await openTask(phone, withdrawnTask);
  await expect(phone.getText('This task was withdrawn in your company’s system')).toBeVisible();
  await captureScene('task-withdrawn');
});

test('a record that changes during the first task', async ({ phone, mainSystem, captureScene }) => {
  const { jana, createTask } = await createApprovers(mainSystem);
  const task = await createTask();
  await phone.signIn(jana.id);
  await openTask(phone, task);
  await expect(phone.getButton('Approve')).toBeVisible();
  await mainSystem.updateRecord(task.recordId, { values: { amount: 99_000 } });
  await expect(phone.getButton('Review changes')).toBeVisible();
  await captureScene('task-review-changes');

  await phone.getButton('Back').click();
  await phone.getTab('Done').click();
  await expect(phone.getText('Nothing done yet')).toBeVisible();
  await captureScene('tasks-done-empty');
});

test('a task with long texts, as its access ends', async ({ phone, mainSystem, captureScene }) => {
  const { jana, petr, createTask } = await createApprovers(mainSystem);
  const step = 'Approve an out-of-budget purchase on behalf of the head of field service';
  const task = await createTask('purchase-5', { step, dueAt: '2025-03-01T12:00:00Z' });
  await mainSystem.upsert('users', { id: jana.id, rights: [] });
  await phone.signIn(jana.id);
  await openTask(phone, task);
  await expect(phone.getText('do not have permission to act on it')).toBeVisible();
  await captureScene('task-no-right');

  await mainSystem.upsert('tasks', { id: task.id, assigneeId: petr.id });
  await expect(phone.getText('no longer yours')).toBeVisible();
  await captureScene('task-unavailable');
});

test('workflow on a record', async ({ phone, mainSystem, captureScene }) => {
  const user = await mainSystem.createUser();
  const record = await mainSystem.createRecord('order-1');
  const task = { recordId: record.id, step: 'Approve overtime' };
  await mainSystem.upsert(
    'tasks',
    {
      ...task,
      id: `${record.id}-1`,
      assigneeId: 'pdvorak',
      state: 'forwarded',
      targetUserId: user.id,
      comment: 'Your customer, your call.',
    },
    { ...task, id: `${record.id}-2`, assigneeId: user.id },
  );
  await phone.signIn(user.id);
  await phone.openRecord(record);
  await phone.getTab('History').click();
  await expect(phone.getText('Petr Dvořák forwarded')).toBeVisible();
  await captureScene('record-workflow');

  await captureScene('record-action-confirmation', () => phone.getButton('Complete').click());
});
