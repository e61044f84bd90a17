import type { ExportedFile, FileSharing } from '../../../src/services/mediaServices';
import { logDeviceEvent } from '../deviceStore';
import { fakeFileStore } from './fileStore';

/** The browser's download stands in for the receiving app. */
async function saveAsDownload(file: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = await fakeFileStore.getUri(file.path);
  link.download = file.fileName;
  link.click();
}

export const fakeFileSharing: FileSharing = {
  async shareFile(file) {
    logDeviceEvent(`Share sheet: ${file.fileName}`);
    await saveAsDownload(file);
  },
  async openInAnotherApp(file) {
    logDeviceEvent(`Opened in another app: ${file.fileName}`);
    await saveAsDownload(file);
  },
};
