import fs from 'node:fs/promises';
import { fetchAgendas, fetchTasks } from '../../src/api/generated';
import { uploadKind } from '../../src/sync/changeKinds/upload';
import { getConflict } from '../../src/sync/conflicts';
import { createRecord } from '../../src/usecases/createRecord';
import { deleteRecord } from '../../src/usecases/deleteRecord';
import { discardChange } from '../../src/usecases/discardChange';
import { createDraftWriter } from '../../src/usecases/draftWriter';
import { resolveDeletionConflict } from '../../src/usecases/resolveConflict';
import { retryChanges } from '../../src/usecases/retryChanges';
import { updateRecord } from '../../src/usecases/updateRecord';
import { createFaultInterceptor } from '../support/testTransport';
import { FILE_CONTENT, setUpFileTests } from './setUpFileTests';

const UPLOAD_ROUTE = 'POST /attachments';

const { company, createPhone, downloadFile } = setUpFileTests();

async function createPhoneWithFailedUpload() {
  const phone = await createPhone();
  await phone.addPdf();
  for (let attempt = 1; attempt <= 5; attempt++) {
    phone.client.device.transport.failNext(UPLOAD_ROUTE, 503);
    await phone.client.sync();
  }
  return phone;
}

test('a file added offline is listed as pending', async () => {
  const { client, addPdf, getAttachments } = await createPhone();
  client.device.setConnection('offline');

  await addPdf();
  await client.sync();

  expect(await getAttachments()).toMatchObject([
    { fileName: 'Protokol.pdf', uploadState: 'pending' },
  ]);
});

test('a sync sends the content of a queued file', async () => {
  const { client, addPdf, getAttachments } = await createPhone();
  await addPdf();

  await client.sync();

  const [attachment] = await getAttachments();
  expect(attachment.uploadState).toBe('done');
  expect(String(await downloadFile(attachment.id))).toBe(FILE_CONTENT);
});

test('all files are sent while the feed keeps failing', async () => {
  const { client, addPdf } = await createPhone();
  client.device.transport.interceptRequests('GET /changes', createFaultInterceptor(500));
  await addPdf();
  await addPdf();

  await client.sync();

  expect(await client.getChanges()).toEqual([]);
});

test('a delete removes the unsent files of its record from the queue', async () => {
  const { client, recordId, addPdf } = await createPhone();
  await addPdf();
  await deleteRecord(client.account, await client.requireRecord(recordId));

  await client.sync();

  expect(await client.getChanges()).toEqual([]);
});

test('a refused delete still sends the files of its record', async () => {
  const { client, recordId, addPdf, getAttachments } = await createPhone();
  await addPdf();
  await deleteRecord(client.account, await client.requireRecord(recordId));
  await company.updateRecord(recordId, { title: 'Their title' });

  await client.sync();

  expect(await getAttachments()).toMatchObject([{ uploadState: 'done' }]);
});

test('a decomposed name is displayed in NFC before it is sent', async () => {
  const { addPdf, recordTarget, getAttachments } = await createPhone();

  await addPdf(recordTarget, 'Z\u030ca\u0301dost c\u030c1.pdf');

  expect(await getAttachments()).toMatchObject([{ fileName: 'Žádost č1.pdf' }]);
});

test('a lost reply leaves one attachment and an empty queue', async () => {
  const { client, recordId, addPdf } = await createPhone();
  await addPdf();
  client.device.transport.failNext(UPLOAD_ROUTE, 'dropResponse');

  await client.sync();
  await client.sync();

  expect((await company.fetchRecord(recordId)).attachments).toHaveLength(1);
  expect(await client.getChanges()).toEqual([]);
});

test('an upload survives a purge of the cache directory', async () => {
  const { client, media, addPdf, getAttachments } = await createPhone();
  await addPdf();

  await fs.rm(media.cacheDirectory, { recursive: true });
  await client.sync();

  expect(await getAttachments()).toMatchObject([{ uploadState: 'done' }]);
});

test('an upload survives a move of the documents directory', async () => {
  const { client, media, addPdf, getAttachments } = await createPhone();
  await addPdf();

  await fs.rename(media.documentsDirectory, `${media.documentsDirectory}-updated`);
  media.documentsDirectory += '-updated';
  await client.restart();
  await client.sync();

  expect(await getAttachments()).toMatchObject([{ uploadState: 'done' }]);
});

test('a missing file fails without a request', async () => {
  const { client, media, addPdf, getAttachments } = await createPhone();
  await addPdf();

  await fs.rm(media.documentsDirectory, { recursive: true });
  await client.sync();

  expect(await getAttachments()).toMatchObject([{ uploadState: 'failed' }]);
  expect(client.device.transport.countRequests(UPLOAD_ROUTE)).toBe(0);
});

test('an upload fails after five attempts', async () => {
  const { getAttachments } = await createPhoneWithFailedUpload();

  expect(await getAttachments()).toMatchObject([{ uploadState: 'failed' }]);
});

test('a retry sends a failed upload', async () => {
  const { client, getAttachments } = await createPhoneWithFailedUpload();
  const [attachment] = await getAttachments();

  await retryChanges(client.account, [attachment.id]);
  await client.sync();

  expect(await getAttachments()).toMatchObject([{ uploadState: 'done' }]);
});

test('a failed upload does not block an edit of its record', async () => {
  const { client, recordId } = await createPhoneWithFailedUpload();

  await client.updateRecord(recordId, { title: 'Pump 8' });
  await client.sync();

  expect((await company.fetchRecord(recordId)).title).toBe('Pump 8');
});

test('an upload whose connection is always reset does not block the next one', async () => {
  const { client, recordId, recordTarget, addPdf } = await createPhone();
  await addPdf(recordTarget, 'Large.pdf');
  await addPdf(recordTarget, 'Small.pdf');
  client.device.transport.interceptRequests(UPLOAD_ROUTE, (send, request) =>
    request.data.get('fileName') === 'Large.pdf'
      ? createFaultInterceptor('dropRequest')(send, request)
      : send(),
  );

  await client.sync();

  expect((await company.fetchRecord(recordId)).attachments).toMatchObject([
    { fileName: 'Small.pdf' },
  ]);
});

test('going offline during an upload costs no attempt', async () => {
  const { client, addPdf } = await createPhone();
  await addPdf();
  client.device.transport.interceptNext(UPLOAD_ROUTE, (send, request) => {
    client.device.setConnection('offline');
    return createFaultInterceptor('dropRequest')(send, request);
  });

  await client.sync();

  expect(await client.getChanges()).toMatchObject([{ state: 'waiting', attempts: 0 }]);
});

test('an unsent file moves to the record that replaces a deleted one', async () => {
  const { client, recordId, addPdf, getAttachments } = await createPhone();
  await client.updateRecord(recordId, { title: 'Pump 8' });
  await addPdf();
  await company.updateRecord(recordId, { deleted: true });
  await client.sync();
  const conflict = await getConflict(client.account.database, recordId);

  const newRecordId = await resolveDeletionConflict(client.account, conflict!, 'mine');
  await client.sync();

  expect(await getAttachments(newRecordId!)).toMatchObject([{ uploadState: 'done' }]);
  expect(await client.getChanges()).toEqual([]);
});

test('an upload that meets an expired token is repeated after a refresh', async () => {
  const { client, addPdf, getAttachments } = await createPhone();
  await addPdf();
  client.device.transport.failNext(UPLOAD_ROUTE, 401);

  await client.sync();

  expect(await getAttachments()).toMatchObject([{ uploadState: 'done' }]);
});

test('an upload shares one token refresh with concurrent API calls', async () => {
  const { client, addPdf } = await createPhone();
  await addPdf();
  await client.expireAccessToken();
  const { account } = client;
  const [upload] = (await client.getChanges()).filter(change => change.kind === 'upload');

  await Promise.all([
    uploadKind.send(upload, {
      account,
      signal: new AbortController().signal,
      reportProgress: jest.fn(),
    }),
    fetchAgendas({ client: account.api.client }),
    fetchTasks({ client: account.api.client }),
  ]);

  expect(client.device.transport.countRequests('POST /auth/refresh')).toBe(1);
});

test('a forbidden upload leaves the record, and its file stays on the phone', async () => {
  const { client, media, addPdf, getAttachments } = await createPhone();
  await addPdf();
  await company.updateUser(client.account.userId, { rights: [] });

  await client.sync();

  expect(await getAttachments()).toEqual([]);
  expect(await media.countFiles()).toBe(1);
});

test('discarding an upload deletes its file', async () => {
  const { client, media, getAttachments } = await createPhoneWithFailedUpload();
  const [attachment] = await getAttachments();

  await discardChange(client.account, attachment.id);
  await client.sync();

  expect(await media.countFiles()).toBe(0);
});

describe('a file of an unsaved form', () => {
  const draftTarget = { type: 'draft', draftId: 'draft-1' } as const;

  test('is neither sent nor deleted by a sync', async () => {
    const { client, media, addPdf } = await createPhone();
    await addPdf(draftTarget);

    await client.sync();

    expect(client.device.transport.countRequests(UPLOAD_ROUTE)).toBe(0);
    expect(await media.countFiles()).toBe(1);
  });

  test('is sent after the new record', async () => {
    const { client, agendaId, addPdf } = await createPhone();
    const record = { id: `${agendaId}-new`, agendaId, title: 'Pump 9', values: {} };
    await addPdf(draftTarget);

    await createRecord(client.account, { ...record, draftId: 'draft-1' });
    await client.sync();

    expect((await company.fetchRecord(record.id)).attachments).toMatchObject([
      { fileName: 'Protokol.pdf' },
    ]);
  });

  test('is listed in sync status when its record was deleted meanwhile', async () => {
    const { client, recordId, addPdf } = await createPhone();
    const baseRecord = await client.requireRecord(recordId);
    await addPdf(draftTarget);
    await company.updateRecord(recordId, { deleted: true });
    await client.sync();

    await updateRecord(client.account, { baseRecord, changes: {}, draftId: 'draft-1' });
    await client.sync();

    expect(await client.getChanges()).toMatchObject([{ kind: 'upload', state: 'invalid' }]);
  });

  test('is deleted with its draft', async () => {
    const { client, media, addPdf } = await createPhone();
    await addPdf(draftTarget);

    await createDraftWriter(client.account, 'draft-1', jest.fn()).discardDraft();
    await client.sync();

    expect(await media.countFiles()).toBe(0);
  });
});
