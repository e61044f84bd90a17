import { getConflict } from '../../src/sync/conflicts';
import { resolveConflict, resolveDeletionConflict } from '../../src/usecases/resolveConflict';
import { updateRecord } from '../../src/usecases/updateRecord';
import { setUpSyncedRecord } from '../support/syncedRecord';
import type { TestClient } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';

const company = setUpTestCompany();

async function setUpConflict(
  changeMine: (client: TestClient, recordId: string) => Promise<void>,
  theirFields: Record<string, unknown>,
) {
  const { client, recordId } = await setUpSyncedRecord(company, {
    values: { note: 'Base', hours: 1 },
  });
  await changeMine(client, recordId);
  await company.updateRecord(recordId, theirFields);
  await client.sync();
  const conflict = await getConflict(client.account.database, recordId);
  return { client, recordId, conflict: conflict! };
}

async function editTitleAndNote(client: TestClient, recordId: string) {
  await client.updateRecord(recordId, { title: 'My title' });
  await client.updateRecord(recordId, { values: { note: 'My note' } });
}

describe('an edit against an edit', () => {
  const setUpFieldConflict = () =>
    setUpConflict(editTitleAndNote, { title: 'Their title', values: { hours: 2 } });

  test("marks the record and keeps the user's values on screen", async () => {
    const { client, recordId } = await setUpFieldConflict();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'My title',
      syncState: 'conflict',
    });
    expect(await client.fetchRecord(recordId)).toMatchObject({ title: 'Their title' });
  });

  test('preselects the edited value of a field that only one side edited', async () => {
    const { conflict } = await setUpFieldConflict();

    expect(conflict.fields).toMatchObject([
      {
        key: 'title',
        base: 'Pump 7',
        mine: 'My title',
        theirs: 'Their title',
        preselectedSide: null,
      },
      { key: 'note', base: 'Base', mine: 'My note', theirs: 'Base', preselectedSide: 'mine' },
      { key: 'hours', base: 1, mine: 1, theirs: 2, preselectedSide: 'theirs' },
    ]);
  });

  test('tells who changed which fields', async () => {
    const { conflict } = await setUpFieldConflict();

    expect(conflict.edits).toMatchObject([{ userId: null, fieldKeys: ['title', 'hours'] }]);
  });

  test('is resolved by one change that replaces all pending edits', async () => {
    const { client, conflict } = await setUpFieldConflict();

    await resolveConflict(client.account, conflict, { title: 'theirs' });

    expect(await client.getChanges()).toHaveLength(1);
  });

  test('ends with the chosen value of each field', async () => {
    const { client, recordId, conflict } = await setUpFieldConflict();

    await resolveConflict(client.account, conflict, { title: 'theirs' });
    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'Their title',
      values: { note: 'My note', hours: 2 },
      syncState: 'synced',
    });
  });

  test('sends nothing when the user takes all of their values', async () => {
    const { client, conflict } = await setUpFieldConflict();

    await resolveConflict(client.account, conflict, { title: 'theirs', note: 'theirs' });

    expect(await client.getChanges()).toEqual([]);
  });

  test('is resolved once under a double tap', async () => {
    const { client, conflict } = await setUpFieldConflict();

    await Promise.all(
      [1, 2].map(() => resolveConflict(client.account, conflict, { title: 'mine' })),
    );

    expect(await client.getChanges()).toHaveLength(1);
  });

  test('conflicts again when the record changed during the resolution', async () => {
    const { client, recordId, conflict } = await setUpFieldConflict();
    await company.updateRecord(recordId, { title: 'Their second title' });
    await client.sync();

    await resolveConflict(client.account, conflict, { title: 'mine' });
    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({ syncState: 'conflict' });
  });
});

describe("a colleague's edit is not overwritten unseen", () => {
  test('when it arrives while the form is open', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    const baseRecord = await client.requireRecord(recordId);
    await company.updateRecord(recordId, { title: 'Their title' });
    await client.sync();

    await updateRecord(client.account, { baseRecord, changes: { title: 'My title' } });
    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({ syncState: 'conflict' });
  });

  test('when an unacknowledged change covers it', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'My title' });
    transport.failNext('POST /sync', 'timeout');
    await client.sync();
    await company.updateRecord(recordId, { title: 'Their title' });
    await client.account.sync.requestCycle();

    await client.updateRecord(recordId, { title: 'My second title' });
    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({ syncState: 'conflict' });
  });
});

describe('an edit against their delete', () => {
  test('creates a new record when the user keeps the edit', async () => {
    const { client, recordId, conflict } = await setUpConflict(editTitleAndNote, { deleted: true });

    const newRecordId = await resolveDeletionConflict(client.account, conflict, 'mine');
    await client.sync();

    expect(conflict.type).toBe('deletedByThem');
    expect(await client.getRecord(recordId)).toBeNull();
    expect(await client.fetchRecord(newRecordId!)).toMatchObject({
      title: 'My title',
      values: { note: 'My note', hours: 1 },
    });
  });

  test('removes the record when the user accepts the delete', async () => {
    const { client, conflict } = await setUpConflict(editTitleAndNote, { deleted: true });

    await resolveDeletionConflict(client.account, conflict, 'theirs');

    expect(await client.listTitles()).toEqual([]);
    expect(await client.getChanges()).toEqual([]);
  });

  test('keeps a form that was open when the record left the cache', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    const baseRecord = await client.requireRecord(recordId);
    await company.updateRecord(recordId, { deleted: true });
    await client.sync();

    await updateRecord(client.account, { baseRecord, changes: { title: 'My title' } });
    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'My title',
      syncState: 'conflict',
    });
  });
});

describe('a delete', () => {
  const deleteMine = (client: TestClient, recordId: string) => client.deleteRecord(recordId);

  test('against their edit shows the record again', async () => {
    const { client, recordId, conflict } = await setUpConflict(deleteMine, {
      title: 'Their title',
    });

    expect(conflict.type).toBe('deletedByMe');
    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'Their title',
      syncState: 'conflict',
    });
  });

  test('against their edit applies once the user confirms it', async () => {
    const { client, recordId, conflict } = await setUpConflict(deleteMine, {
      title: 'Their title',
    });

    await resolveDeletionConflict(client.account, conflict, 'mine');
    await client.sync();

    expect(await company.fetchRecord(recordId)).toMatchObject({ deleted: true });
  });

  test('against their delete is no conflict', async () => {
    const { client } = await setUpConflict(deleteMine, { deleted: true });

    expect(await client.getChanges()).toEqual([]);
  });
});
