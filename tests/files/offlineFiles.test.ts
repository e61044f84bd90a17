import fs from 'node:fs/promises';
import { getDocument } from '../../src/repositories/documents';
import { getKeptItems } from '../../src/repositories/keptParents';
import { getStorageUsage } from '../../src/repositories/localFiles';
import { ensureLocalFile } from '../../src/sync/localFiles';
import { freeStorage } from '../../src/usecases/freeStorage';
import { setKeptOffline } from '../../src/usecases/setKeptOffline';
import { signOut } from '../../src/usecases/signOut';
import { createFaultInterceptor, type TestTransport } from '../support/testTransport';
import { FILE_CONTENT, setUpFileTests } from './setUpFileTests';

const { company, createPhone, importAttachment, createFolder, createDocument } = setUpFileTests();

async function createPhoneWithAttachment() {
  const phone = await createPhone();
  await importAttachment(phone.recordId);
  await phone.client.sync();
  const [attachment] = await phone.getAttachments();
  return { ...phone, attachment, downloadRoute: `GET /attachments/${attachment.id}/file` };
}

async function createPhoneWithOpenedFile() {
  const phone = await createPhoneWithAttachment();
  await ensureLocalFile(phone.client.account, phone.attachment);
  return phone;
}

function listPushAndDownloadRoutes({ requests }: TestTransport) {
  return requests.map(({ route }) => route).filter(route => /sync|file/.test(route));
}

test('an opened file is available offline', async () => {
  const { client, media, attachment } = await createPhoneWithOpenedFile();
  await client.sync();
  client.device.setConnection('offline');

  const path = await ensureLocalFile(client.account, attachment);

  expect(await fs.readFile(media.resolvePath(path), 'utf8')).toBe(FILE_CONTENT);
});

test('a download that does not match its hash is not kept', async () => {
  const { client, media, attachment, downloadRoute } = await createPhoneWithAttachment();
  client.device.transport.interceptNext(downloadRoute, async send => ({
    ...(await send()),
    data: Buffer.from('<html>Sign in to Wi-Fi</html>'),
  }));

  await expect(ensureLocalFile(client.account, attachment)).rejects.toThrow('sha256');

  expect(await media.countFiles()).toBe(0);
});

test('two simultaneous downloads keep one file', async () => {
  const { client, media, attachment } = await createPhoneWithAttachment();

  const paths = await Promise.all([
    ensureLocalFile(client.account, attachment),
    ensureLocalFile(client.account, attachment),
  ]);

  expect(paths[0]).toBe(paths[1]);
  expect(await media.countFiles()).toBe(1);
});

test('a sync downloads an attachment that is added to a kept record', async () => {
  const { client, media, recordId } = await createPhone();
  await setKeptOffline(client.account, { parentType: 'record', parentId: recordId }, true);

  await importAttachment(recordId);
  await client.sync();

  expect(await media.countFiles()).toBe(1);
});

test('a refused download does not hold back the other kept files', async () => {
  const { client, media, recordId, attachment, downloadRoute } = await createPhoneWithAttachment();
  await importAttachment(recordId);
  client.device.transport.interceptRequests(downloadRoute, createFaultInterceptor(404));

  await setKeptOffline(client.account, attachment, true);
  await client.sync();

  expect(await media.countFiles()).toBe(1);
});

test('an edit is sent before the remaining kept files are downloaded', async () => {
  const { client, recordId, attachment, downloadRoute } = await createPhoneWithAttachment();
  const { transport } = client.device;
  await importAttachment(recordId);
  transport.runBeforeNextResponse(downloadRoute, () =>
    client.updateRecord(recordId, { title: 'Pump 8' }),
  );

  await setKeptOffline(client.account, attachment, true);
  await client.sync();

  expect(listPushAndDownloadRoutes(transport)).toEqual([
    downloadRoute,
    'POST /sync',
    expect.stringMatching(/file$/),
  ]);
});

test('an edit made during the pull is sent before any kept file is downloaded', async () => {
  const { client, recordId, attachment, downloadRoute } = await createPhoneWithAttachment();
  const { transport } = client.device;
  transport.runBeforeNextResponse('GET /changes', () =>
    client.updateRecord(recordId, { title: 'Pump 8' }),
  );

  await setKeptOffline(client.account, attachment, true);
  await client.sync();

  expect(listPushAndDownloadRoutes(transport)).toEqual(['POST /sync', downloadRoute]);
});

test('a sync downloads a kept document', async () => {
  const documentId = await createDocument(await createFolder());
  const { client } = await createPhone();

  await setKeptOffline(client.account, { parentType: 'document', parentId: documentId }, true);
  await client.sync();

  expect(await getDocument(client.account.database, documentId)).toMatchObject({
    isDownloaded: true,
  });
});

test('a kept record is listed with its title and size', async () => {
  const { client, attachment } = await createPhoneWithOpenedFile();

  await setKeptOffline(client.account, attachment, true);

  expect(await getKeptItems(client.account.database)).toMatchObject([
    { title: 'Pump 7', sizeBytes: FILE_CONTENT.length },
  ]);
});

test('losing access to a record deletes its files, even kept ones', async () => {
  const { client, media, attachment } = await createPhoneWithOpenedFile();
  await setKeptOffline(client.account, attachment, true);

  await company.updateUser(client.account.userId, { agendaIds: [] });
  await client.sync();

  expect(await media.countFiles()).toBe(0);
});

test('signing out deletes all files', async () => {
  const { client, media, addPdf } = await createPhoneWithOpenedFile();
  await addPdf();

  await signOut(client.runtime);

  expect(await media.countFiles()).toBe(0);
});

describe('freeing storage', () => {
  test('deletes an opened file', async () => {
    const { client, media } = await createPhoneWithOpenedFile();

    await freeStorage(client.account);

    expect(await media.countFiles()).toBe(0);
  });

  test('keeps a file that is not sent yet', async () => {
    const { client, addPdf } = await createPhoneWithOpenedFile();
    await addPdf();

    await freeStorage(client.account);

    expect(await getStorageUsage(client.account.database)).toMatchObject({
      unsentBytes: FILE_CONTENT.length,
      keptBytes: 0,
      cachedBytes: 0,
    });
  });

  test('keeps a file that is kept offline', async () => {
    const { client, media, attachment } = await createPhoneWithOpenedFile();
    client.device.setConnection('offline');
    await setKeptOffline(client.account, attachment, true);

    await freeStorage(client.account);

    expect(await media.countFiles()).toBe(1);
  });
});
