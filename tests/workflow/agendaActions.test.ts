import { ActionNotAvailableError, runAgendaAction } from '../../src/usecases/runAgendaAction';
import { listAgendaRights, setUpTestCompany } from '../support/testCompany';

const company = setUpTestCompany();
const COMPLETE = {
  id: 'complete',
  label: 'Complete',
  icon: 'checkmark',
  fromStatuses: ['new'],
  toStatus: 'done',
};
const PRINT = {
  id: 'print',
  label: 'Print',
  icon: 'print',
  fromStatuses: ['done'],
  toStatus: null,
};

async function setUpTechnician() {
  const agendaId = await company.createAgenda({ actions: [COMPLETE, PRINT] });
  const recordId = await company.createRecord({ agendaId });
  const client = await company.signInNewUser({
    agendaIds: [agendaId],
    rights: listAgendaRights(agendaId, ['action:complete', 'action:print']),
  });
  await client.sync();
  async function runAction(action: typeof COMPLETE | typeof PRINT) {
    await runAgendaAction(client.account, {
      action,
      baseRecord: await client.requireRecord(recordId),
    });
  }
  return { client, recordId, runAction };
}

test('an action shows its status before any sync', async () => {
  const { client, recordId, runAction } = await setUpTechnician();

  await runAction(COMPLETE);

  expect(await client.getRecord(recordId)).toMatchObject({ status: 'done', syncState: 'pending' });
});

test('queued actions and edits of one user do not conflict', async () => {
  const { client, recordId, runAction } = await setUpTechnician();
  await runAction(COMPLETE);
  await client.updateRecord(recordId, { title: 'Pump 8' });
  await runAction(PRINT);

  await client.sync();

  expect(await company.fetchRecord(recordId)).toMatchObject({ status: 'done', title: 'Pump 8' });
  expect(await client.getChanges()).toEqual([]);
});

test('a request that is still queued is not queued again', async () => {
  const { client, runAction } = await setUpTechnician();
  await runAction(COMPLETE);
  await runAction(PRINT);

  await runAction(PRINT);

  expect(await client.getChanges()).toMatchObject([
    { payload: { actionId: 'complete' } },
    { payload: { actionId: 'print' } },
  ]);
});

test('an action is refused in a status that does not allow it', async () => {
  const { runAction } = await setUpTechnician();

  await expect(runAction(PRINT)).rejects.toThrow(ActionNotAvailableError);
});

test('an action on a record that changed meanwhile is undone and listed', async () => {
  const { client, recordId, runAction } = await setUpTechnician();
  await runAction(COMPLETE);
  await company.updateRecord(recordId, { title: 'Pump 8' });

  await client.sync();

  expect(await client.getRecord(recordId)).toMatchObject({ status: 'new', title: 'Pump 8' });
  expect(await client.getChanges()).toMatchObject([
    { state: 'undone', error: { code: 'version_conflict' } },
  ]);
});

test('repeating a refused action replaces it', async () => {
  const { client, recordId, runAction } = await setUpTechnician();
  await runAction(COMPLETE);
  await company.updateRecord(recordId, { title: 'Pump 8' });
  await client.sync();

  await runAction(COMPLETE);

  expect(await client.getChanges()).toMatchObject([{ state: 'waiting' }]);
});
