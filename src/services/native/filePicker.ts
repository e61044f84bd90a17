import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { getExtension } from '../../utils/fileNames';
import type { FilePicker, PickedFile } from '../mediaServices';
import {
  createParentDirectory,
  deleteIfPresent,
  getParentDirectory,
  getTemporaryRoot,
  toAbsolutePath,
  toFileUri,
} from './filePaths';

async function copyFromProvider(uri: string, extension: string): Promise<string> {
  const fileName = createUuid() + extension;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // The picker creates a directory for each copy and leaves its deletion to the caller.
  const copyPath = toAbsolutePath(copy.localUri);
  const temporaryPath = `${getTemporaryRoot()}/${fileName}`;
  await createParentDirectory(temporaryPath);
  await ReactNativeBlobUtil.fs.mv(copyPath, temporaryPath);
  await deleteIfPresent(getParentDirectory(copyPath));
  return toFileUri(temporaryPath);
}

function toPickedFile(response: DocumentPickerResponse): PickedFile {
  const fileName = response.name ?? 'file';
  return {
    fileName,
    mime: response.type ?? 'application/octet-stream',
    sizeBytes: response.size,
    createTemporaryCopy: () => copyFromProvider(response.uri, getExtension(fileName)),
  };
}

export const filePicker: FilePicker = {
  async pickFiles({ allowMultiple }) {
    try {
      const responses = await pick({ allowMultiSelection: allowMultiple });
      return responses.map(toPickedFile);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
