import { randomInt } from 'node:crypto';
import { expect, type FileChooser } from '@playwright/test';
import { importDocument } from '../../dev/demo/documents';
import { SERVICE_MANUAL } from '../../dev/demo/files/pdfContents';
import { renderPdf } from '../../dev/demo/files/renderFiles';
import { buildDemoRecords } from '../../dev/demo/records';
import type { MainSystem } from './mainSystem';
import type { Phone } from './phone';

/** Has two photos and a PDF. */
export const DEMO_ORDER = buildDemoRecords().find(({ id }) => id === 'order-1')!;
export const UPLOAD_URL = '**/api/attachments';
export const DOWNLOAD_URL = '**/api/attachments/*/file';

export function buildTextFile(name: string, content = 'text') {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
}

export async function chooseFiles(
  phone: Phone,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(buttonName).click();
  await (await fileChooser).setFiles(files);
}

export async function takePhoto(phone: Phone, fileName: string) {
  await expect(phone.getButton(/^Flash/)).toBeVisible();
  await phone.getButton('Take photo').and(phone.getField('Take photo')).click();
  await phone.getField('File name').fill(fileName);
}

export async function openAttachments(phone: Phone, record: { key: string }) {
  await phone.openRecord(record);
  await phone.getTab(/^Attachments/).click();
}

/** Signs in and opens the empty Attachments tab of a new record. */
export async function openNewRecordAttachments(phone: Phone, mainSystem: MainSystem) {
  const record = await mainSystem.createRecord('order-3');
  await phone.signIn('jnovakova');
  await openAttachments(phone, record);
  return record;
}

export async function downloadAttachments(mainSystem: MainSystem, recordId: string) {
  const { attachments } = await mainSystem.fetchRecord(recordId);
  const files: { fileName: string; content: Buffer }[] = [];
  for (const { id, fileName } of attachments) {
    const { data } = await mainSystem.integration.get(`/attachments/${id}/file`, {
      responseType: 'arraybuffer',
    });
    files.push({ fileName, content: data });
  }
  return files;
}

/** Creates a document with a unique name in the demo folder "Manuals". */
export async function createDocument(mainSystem: MainSystem) {
  const serial = randomInt(100_000, 1_000_000);
  const document = {
    id: `document-${serial}`,
    folderId: 'manuals',
    name: `Návod k čerpadlu ${serial}.pdf`,
  };
  const versions = [{ content: renderPdf(SERVICE_MANUAL), createdBy: 'tkral', ageInDays: 12 }];
  await importDocument(mainSystem.integration, { ...document, versions });
  return document;
}

export async function expectServerDocument(
  mainSystem: MainSystem,
  id: string,
  expected: Record<string, unknown>,
) {
  await expect
    .poll(async () => (await mainSystem.integration.get(`/documents/${id}`)).data)
    .toMatchObject(expected);
}

export async function openDocument(phone: Phone, name: string) {
  await phone.openTab('Documents');
  await phone.app.getByPlaceholder('Search documents').fill(name);
  await phone.getText(name).click();
}
