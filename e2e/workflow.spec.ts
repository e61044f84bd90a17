import { expect, test } from './support/fixtures';
import { createApprovers, expectServerTasks, openTask } from './support/workflow';

type Approvers = Awaited<ReturnType<typeof createApprovers>>;
type Task = Awaited<ReturnType<Approvers['createTask']>>;

test('acceptance check 10: Reject without comment', async ({ phone, mainSystem }) => {
  const { jana, createTask } = await createApprovers(mainSystem);
  const task = await createTask();
  await phone.signIn(jana.id);
  await openTask(phone, task);

  await phone.getButton('Reject').click();

  await expect(phone.getText('Write why you are rejecting this task.')).toBeVisible();
  await expectServerTasks(mainSystem, task.recordId, [{ state: 'open' }]);

  await phone.getField('Comment').fill('Too expensive');
  await phone.getButton('Reject').click();

  await expectServerTasks(mainSystem, task.recordId, [
    { state: 'rejected', comment: 'Too expensive' },
  ]);
  await phone.getTab('Done').click();
  await expect(phone.getText(/^Rejected$/)).toBeVisible();
});

test.describe('Forward', () => {
  let approvers: Approvers;
  let task: Task;

  test.beforeEach(async ({ phone, mainSystem }) => {
    approvers = await createApprovers(mainSystem);
    task = await approvers.createTask();
    await phone.signIn(approvers.jana.id);
    await openTask(phone, task);
    await phone.getButton('Forward').click();
  });

  test('offers only users who may act on the task', async ({ phone }) => {
    await expect(phone.app.getByRole('radio')).toHaveText([/Petr Dvořák/]);
  });

  test('hands the task and its comment to the other user', async ({ phone, openSecondPhone }) => {
    await phone.app.getByRole('radio').click();
    await phone.getSheet('Forward task').getByLabel('Comment').fill('Above my limit');
    await phone.getButton('Forward task').click();

    const secondPhone = await openSecondPhone();
    await secondPhone.signIn(approvers.petr.id);
    await openTask(secondPhone, task);
    await expect(secondPhone.getText('Jana Nováková forwarded')).toBeVisible();
    await expect(secondPhone.getText('“Above my limit”')).toBeVisible();
  });

  test('lets the other user decide', async ({ phone, openSecondPhone, mainSystem }) => {
    await phone.app.getByRole('radio').click();
    await phone.getButton('Forward task').click();

    const secondPhone = await openSecondPhone();
    await secondPhone.signIn(approvers.petr.id);
    await openTask(secondPhone, task);
    await secondPhone.getButton('Approve').click();

    await expectServerTasks(mainSystem, task.recordId, [
      { state: 'forwarded' },
      { state: 'approved', assigneeId: approvers.petr.id },
    ]);
  });

  test('sends the other user a mail', async ({ phone }) => {
    await phone.app.getByRole('radio').click();
    await phone.getButton('Forward task').click();

    await expect(
      phone.panel.getByRole('listitem').filter({ hasText: approvers.petr.email }),
    ).toContainText('Forwarded task: Approve purchase');
  });
});

test.describe('with two open tasks', () => {
  let tasks: Task[];

  test.beforeEach(async ({ phone, mainSystem }) => {
    const { jana, createTask } = await createApprovers(mainSystem);
    tasks = [
      await createTask('purchase-1', { dueAt: '2020-01-01T12:00:00Z' }),
      await createTask('purchase-2'),
    ];
    await phone.signIn(jana.id);
    await openTask(phone, tasks[0]);
    await expect(phone.getButton('Approve')).toBeEnabled();
  });

  test('the tab counts them', async ({ phone }) => {
    await phone.getButton('Back').click();

    await expect(phone.getTab('Tasks')).toContainText('2');
  });

  test('each decision opens the next task, and the last one the list', async ({ phone }) => {
    await phone.getButton('Approve').click();
    await expect(phone.getText(tasks[1].record.key)).toBeVisible();

    await phone.getButton('Approve').click();
    await expect(phone.getText('All caught up')).toBeVisible();
  });

  test('offline decisions sync on reconnect', async ({ phone, mainSystem }) => {
    await phone.setConnection('offline');
    await phone.getButton('Approve').click();
    await expect(phone.getText(tasks[1].record.key)).toBeVisible();
    await phone.getButton('Approve').click();
    await expect(phone.getText('All caught up')).toBeVisible();

    await phone.setConnection('wifi');

    await expectServerTasks(mainSystem, tasks[0].recordId, [{ state: 'approved' }]);
    await expectServerTasks(mainSystem, tasks[1].recordId, [{ state: 'approved' }]);
  });

  test('leaving during a slow decision stays on the list', async ({ phone, mainSystem }) => {
    await phone.setDatabaseState('stalled');
    await phone.getButton('Approve').click();
    await phone.getButton('Back').click();
    await phone.setDatabaseState('working');

    await expectServerTasks(mainSystem, tasks[0].recordId, [{ state: 'approved' }]);
    await expect(phone.getTab('Tasks')).toContainText('1');
  });
});

test('search finds a task by its supplier without accents', async ({ phone }) => {
  await phone.signIn('jnovakova');
  await phone.openTab('Tasks');

  await phone.app.getByPlaceholder('Search tasks').fill('med mosaz');

  await expect(phone.app.getByRole('button', { name: 'Approve purchase' })).toHaveText([
    /Copper pipe/,
  ]);
});

test('a task returns with what changed and keeps the comment', async ({ phone, mainSystem }) => {
  const { jana, createTask } = await createApprovers(mainSystem);
  const task = await createTask();
  await phone.signIn(jana.id);
  await phone.setConnection('offline');
  await openTask(phone, task);
  await phone.getField('Comment').fill('Within budget');
  await phone.getButton('Approve').click();

  await mainSystem.updateRecord(task.recordId, { values: { amount: 99_000 } });
  await phone.setConnection('wifi');
  await phone.getText('Returned to you').click();

  await expect(phone.getText('Changed since you saw it')).toBeVisible();
  await expect(phone.getText(/28,740/)).toHaveCSS('text-decoration-line', 'line-through');
  await expect(phone.getField('Comment')).toHaveValue('Within budget');
  await expectServerTasks(mainSystem, task.recordId, [{ state: 'open' }]);
});

test('a change that arrives while the task is on screen must be reviewed first', async ({
  phone,
  mainSystem,
}) => {
  const { jana, createTask } = await createApprovers(mainSystem);
  const task = await createTask();
  await phone.signIn(jana.id);
  await openTask(phone, task);
  await expect(phone.getButton('Approve')).toBeVisible();

  await mainSystem.updateRecord(task.recordId, { values: { amount: 99_000 } });

  await expect(phone.getButton('Approve')).toBeHidden();
  await phone.getButton('Review changes').click();
  await phone.getButton('Approve').click();
  await expectServerTasks(mainSystem, task.recordId, [{ state: 'approved' }]);
});

test('a comment survives leaving the task', async ({ phone, mainSystem }) => {
  const { jana, createTask } = await createApprovers(mainSystem);
  const task = await createTask();
  await phone.signIn(jana.id);
  await openTask(phone, task);
  await phone.getField('Comment').fill('Ask about delivery');

  await phone.getButton('Back').click();
  await openTask(phone, task);

  await expect(phone.getField('Comment')).toHaveValue('Ask about delivery');
});

test('a user without the right sees no decision buttons', async ({ phone, mainSystem }) => {
  const { jana, createTask } = await createApprovers(mainSystem);
  const task = await createTask();
  await mainSystem.upsert('users', { id: jana.id, rights: [] });
  await phone.signIn(jana.id);

  await openTask(phone, task);

  await expect(phone.getText('do not have permission to act on it')).toBeVisible();
  await expect(phone.getButton(/^(Approve|Reject|Forward)$/)).toHaveCount(0);
});

test('an agenda action changes the status offline and syncs on reconnect', async ({
  phone,
  mainSystem,
}) => {
  const agenda = await mainSystem.createAgenda('purchase-requests');
  const user = await mainSystem.createUser({ agendaIds: [agenda.id], rights: agenda.rights });
  const record = await mainSystem.createRecord('purchase-1', {
    agendaId: agenda.id,
    status: 'draft',
  });
  await phone.signIn(user.id);
  await phone.setConnection('offline');
  await phone.openRecord(record);

  await phone.getButton('Submit').click();
  await phone.getSheetButton('Submit').click();

  await expect(phone.getText(/^In approval$/)).toBeVisible();
  await expect(phone.getButton('Submit')).toBeHidden();
  await phone.setConnection('wifi');
  await mainSystem.expectRecord(record.id, { status: 'submitted' });
});

test('a task search without matches can be pulled to refresh', async ({ phone, mainSystem }) => {
  const { jana, createTask } = await createApprovers(mainSystem);
  // A silent socket leaves the gesture as the only trigger.
  await phone.page.routeWebSocket('**/live', () => {});
  await phone.restart();
  await phone.signIn(jana.id);
  await phone.openTab('Tasks');
  await phone.getField('Search tasks').fill('approve');
  await expect(phone.getHeading('Nothing found')).toBeVisible();
  const { record } = await createTask();

  await phone.pullToRefresh();

  await expect(phone.getText(record.title)).toBeVisible();
});

test.describe('Forward to a namesake', () => {
  let emails: string[];

  test.beforeEach(async ({ phone, mainSystem }) => {
    const { jana, petr, createTask } = await createApprovers(mainSystem);
    const { displayName, agendaIds, rights } = petr;
    const namesake = await mainSystem.createUser({ displayName, agendaIds, rights });
    emails = [petr.email, namesake.email];
    const task = await createTask();
    await phone.signIn(jana.id);
    await openTask(phone, task);
    await phone.getButton('Forward').click();
  });

  test('the picker shows each e-mail address', async ({ phone }) => {
    for (const email of emails) {
      await expect(phone.app.getByRole('radio', { name: email })).toBeVisible();
    }
  });

  test('the confirmation shows the chosen e-mail address', async ({ phone }) => {
    await phone.app.getByRole('radio', { name: emails[1] }).click();

    await expect(phone.getText(`${emails[1]} · Takes over this task`)).toBeVisible();
  });
});
