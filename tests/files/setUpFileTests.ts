import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { importDocument } from '../../dev/demo/documents';
import { uploadFile } from '../../dev/demo/files/uploadFile';
import type { FileTarget } from '../../src/types/files';
import { addPickedFile } from '../../src/usecases/addPickedFile';
import type { TestClient } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';
import { TestMedia } from '../support/testMedia';

const DOCUMENT_RIGHTS = ['documents:read', 'documents:write'];
export const FILE_CONTENT = 'file content';

/** Call it at the top of a test file, in place of `setUpTestCompany`. */
export function setUpFileTests() {
  const company = setUpTestCompany();
  const directories: string[] = [];
  afterAll(() => Promise.all(directories.map(path => fs.rm(path, { recursive: true }))));

  /** Signs in a new user who has one synced record. */
  async function createPhone() {
    const media = new TestMedia(() => client.device.transport);
    directories.push(media.rootDirectory);
    const { fileStore, fileTransfer, imageResizer } = media;
    const agendaId = await company.createAgenda();
    const recordId = await company.createRecord({ agendaId });
    const client: TestClient = await company.signInNewUser({
      agendaIds: [agendaId],
      rights: DOCUMENT_RIGHTS,
      services: { fileStore, fileTransfer, imageResizer },
    });
    await client.sync();
    const recordTarget: FileTarget = { type: 'record', recordId };

    function addPdf(target: FileTarget = recordTarget, fileName = 'Protokol.pdf') {
      const file = media.buildPickedFile(fileName, 'application/pdf', FILE_CONTENT);
      return addPickedFile(client.account, target, { file, photoQuality: 'standard' });
    }

    async function getAttachments(id = recordId) {
      return (await client.requireRecord(id)).attachments;
    }

    return { client, media, agendaId, recordId, recordTarget, addPdf, getAttachments };
  }

  async function importAttachment(parentId: string) {
    const content = new Blob([FILE_CONTENT]);
    await uploadFile(company.server.integration, {
      id: randomUUID(),
      parentType: 'record',
      parentId,
      fileName: 'Návod.pdf',
      content,
    });
  }

  async function createFolder(fields: { name?: string; parentId?: string } = {}) {
    const id: string = randomUUID();
    await company.upsert('folders', [{ id, name: 'Contracts', ...fields }]);
    return id;
  }

  async function createDocument(folderId: string, name = 'Smlouva.pdf') {
    const id: string = randomUUID();
    await importDocument(company.server.integration, {
      id,
      folderId,
      name,
      versions: [{ content: new Blob([FILE_CONTENT]) }],
    });
    return id;
  }

  async function downloadFile(attachmentId: string) {
    const { data } = await company.server.integration.get<Buffer>(
      `/attachments/${attachmentId}/file`,
      { responseType: 'arraybuffer' },
    );
    return data;
  }

  return { company, createPhone, importAttachment, createFolder, createDocument, downloadFile };
}
