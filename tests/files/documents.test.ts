import { saveDocuments } from '../../src/repositories/documentRows';
import {
  getDocument,
  getDocumentPage,
  type DocumentFilter,
} from '../../src/repositories/documents';
import { getFolderPath, getSubfolders } from '../../src/repositories/folders';
import { freeStorage } from '../../src/usecases/freeStorage';
import { resendCheckIn } from '../../src/usecases/resendCheckIn';
import { setDocumentCheckOut } from '../../src/usecases/setDocumentCheckOut';
import type { TestClient } from '../support/testClient';
import { setUpFileTests } from './setUpFileTests';

const { company, createPhone, createFolder, createDocument } = setUpFileTests();

async function listDocuments(client: TestClient, filter: DocumentFilter) {
  return (await getDocumentPage(client.account.database, filter, null)).items;
}

async function createPhoneWithDocument() {
  const folderId = await createFolder();
  const documentId = await createDocument(folderId);
  const phone = await createPhone();
  const getOwnDocument = () => getDocument(phone.client.account.database, documentId);
  return { ...phone, folderId, documentId, getOwnDocument };
}

async function createPhoneWithQueuedCheckIn() {
  const phone = await createPhoneWithDocument();
  await setDocumentCheckOut(phone.client.account, phone.documentId, true);
  await phone.addPdf({ type: 'checkIn', documentId: phone.documentId, baseVersion: 1 });
  return phone;
}

async function createPhoneWithRefusedCheckIn() {
  const phone = await createPhoneWithQueuedCheckIn();
  await company.server.integration.delete(`/documents/${phone.documentId}/checkout`);
  await phone.client.sync();
  return phone;
}

describe('browsing', () => {
  test('subfolders are sorted by name without accents', async () => {
    const parentId = await createFolder();
    await createFolder({ parentId, name: 'Dodavatelé' });
    await createFolder({ parentId, name: 'Čerpadla' });
    const { client } = await createPhone();

    expect(await getSubfolders(client.account.database, parentId)).toMatchObject([
      { name: 'Čerpadla' },
      { name: 'Dodavatelé' },
    ]);
  });

  test.each([0, 1])('a subfolder counts its %i documents', async documentCount => {
    const parentId = await createFolder();
    const folderId = await createFolder({ parentId });
    await Promise.all(Array.from({ length: documentCount }, () => createDocument(folderId)));
    const { client } = await createPhone();

    expect(await getSubfolders(client.account.database, parentId)).toMatchObject([
      { documentCount },
    ]);
  });

  test('a folder path starts at the top level', async () => {
    const folderId = await createFolder({ parentId: await createFolder(), name: 'Suppliers' });
    const { client } = await createPhone();

    expect(await getFolderPath(client.account.database, folderId)).toMatchObject([
      { name: 'Contracts' },
      { name: 'Suppliers' },
    ]);
  });

  test('search ignores accents, case and word order', async () => {
    await createDocument(await createFolder(), 'Žádost o převod.pdf');
    const { client } = await createPhone();

    expect(await listDocuments(client, { search: ' PŘEVOD  zadost' })).toMatchObject([
      { name: 'Žádost o převod.pdf' },
    ]);
  });

  test('a renamed document is no longer found by its old name', async () => {
    const id = await createDocument(await createFolder(), 'Koncept.pdf');
    const { client } = await createPhone();

    await company.upsert('documents', [{ id, name: 'Čistopis.pdf' }]);
    await client.sync();

    expect(await listDocuments(client, { search: 'koncept' })).toEqual([]);
  });

  test.each([{ folderId: 'copies' }, { search: 'kopie' }])(
    'the pages of %j list each of 60 documents with one name once',
    async filter => {
      const { client, getOwnDocument } = await createPhoneWithDocument();
      const { database } = client.account;
      const template = { ...(await getOwnDocument())!, folderId: 'copies', name: 'Kopie.pdf' };
      const ids = Array.from({ length: 60 }, (_, index) => `copy-${index}`);
      await database.transaction(transaction =>
        saveDocuments(
          transaction,
          ids.map(id => ({ ...template, id })),
        ),
      );

      const firstPage = await getDocumentPage(database, filter, null);
      const secondPage = await getDocumentPage(database, filter, firstPage.nextCursor);

      const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
      expect(listedIds.sort()).toEqual(ids.sort());
    },
  );

  test('a deleted document leaves the cache', async () => {
    const { client, documentId, getOwnDocument } = await createPhoneWithDocument();

    await company.upsert('documents', [{ id: documentId, deleted: true }]);
    await client.sync();

    expect(await getOwnDocument()).toBeNull();
  });

  test('losing the read right empties the cache', async () => {
    const { client, getOwnDocument } = await createPhoneWithDocument();

    await company.updateUser(client.account.userId, { rights: [] });
    await client.sync();

    expect(await getOwnDocument()).toBeNull();
    expect(await getSubfolders(client.account.database, null)).toEqual([]);
  });
});

describe('a new document', () => {
  test('is listed before it is sent', async () => {
    const folderId = await createFolder();
    const { client, addPdf } = await createPhone();

    await addPdf({ type: 'newDocument', folderId });

    expect(await listDocuments(client, { folderId })).toMatchObject([
      { name: 'Protokol.pdf', syncState: 'pending' },
    ]);
  });

  test('exists once after a lost reply', async () => {
    const folderId = await createFolder();
    const { client, addPdf } = await createPhone();
    await addPdf({ type: 'newDocument', folderId });
    client.device.transport.failNext('POST /documents', 'dropResponse');

    await client.sync();
    await client.sync();

    expect(await listDocuments(client, { folderId })).toMatchObject([
      { currentVersion: 1, syncState: 'synced', isDownloaded: true },
    ]);
  });
});

describe('a check-out', () => {
  test('can be repeated after a lost reply', async () => {
    const { client, documentId, getOwnDocument } = await createPhoneWithDocument();
    client.device.transport.failNext(`POST /documents/${documentId}/checkout`, 'dropResponse');
    await expect(setDocumentCheckOut(client.account, documentId, true)).rejects.toThrow(
      'unreachable',
    );

    await setDocumentCheckOut(client.account, documentId, true);

    expect(await getOwnDocument()).toMatchObject({ checkedOutBy: client.account.userId });
  });

  test('is not overwritten by a feed page that was read before it', async () => {
    const { client, documentId, getOwnDocument } = await createPhoneWithDocument();
    await company.upsert('documents', [{ id: documentId, name: 'Dodatek.pdf' }]);
    client.device.transport.runBeforeNextResponse('GET /changes', () =>
      setDocumentCheckOut(client.account, documentId, true),
    );

    await client.sync();

    expect(await getOwnDocument()).toMatchObject({ checkedOutBy: client.account.userId });
  });
});

describe('a check-in', () => {
  test('shows its version before it is sent', async () => {
    const { getOwnDocument } = await createPhoneWithQueuedCheckIn();

    expect(await getOwnDocument()).toMatchObject({
      currentVersion: 2,
      syncState: 'pending',
      attachment: { fileName: 'Protokol.pdf' },
    });
  });

  test('adds one version after a lost reply', async () => {
    const { client, documentId, getOwnDocument } = await createPhoneWithQueuedCheckIn();
    client.device.transport.failNext(`POST /documents/${documentId}/checkin`, 'dropResponse');

    await client.sync();
    await client.sync();

    expect(await getOwnDocument()).toMatchObject({
      currentVersion: 2,
      syncState: 'synced',
      checkedOutBy: null,
    });
  });

  test('waits for the upload of its file', async () => {
    const { client, documentId } = await createPhoneWithQueuedCheckIn();
    client.device.transport.failNext('POST /attachments', 503);

    await client.sync();

    expect(client.device.transport.countRequests(`POST /documents/${documentId}/checkin`)).toBe(0);
  });

  test('keeps its file when the check-out was released, even if storage is freed', async () => {
    const { client, getOwnDocument } = await createPhoneWithRefusedCheckIn();

    await freeStorage(client.account);

    expect(await getOwnDocument()).toMatchObject({ syncState: 'failed', isDownloaded: true });
  });

  test('can be sent again after a colleague checked in meanwhile, and keeps their version', async () => {
    const { client, documentId, getOwnDocument } = await createPhoneWithQueuedCheckIn();
    const colleague = await createPhone();
    await company.server.integration.delete(`/documents/${documentId}/checkout`);
    await setDocumentCheckOut(colleague.client.account, documentId, true);
    await client.sync();
    await colleague.addPdf({ type: 'checkIn', documentId, baseVersion: 1 });
    await colleague.client.sync();
    const [checkIn] = (await client.getChanges()).filter(change => change.kind === 'checkIn');

    await resendCheckIn(client.account, checkIn, 2);
    await client.sync();

    expect(await getOwnDocument()).toMatchObject({ currentVersion: 3, syncState: 'synced' });
  });

  test('is sent again once under a double tap', async () => {
    const { client } = await createPhoneWithRefusedCheckIn();
    const [checkIn] = (await client.getChanges()).filter(change => change.kind === 'checkIn');

    await Promise.all([1, 2].map(() => resendCheckIn(client.account, checkIn, 1)));
    await client.sync();

    expect(await client.getChanges()).toEqual([]);
  });

  test('can be sent again after the check-out was released', async () => {
    const { client, getOwnDocument } = await createPhoneWithRefusedCheckIn();
    const [checkIn] = (await client.getChanges()).filter(change => change.kind === 'checkIn');

    await resendCheckIn(client.account, checkIn, 1);
    await client.sync();

    expect(await getOwnDocument()).toMatchObject({ currentVersion: 2, syncState: 'synced' });
  });
});
