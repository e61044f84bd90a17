import type { MediaServices } from '../../src/services/mediaServices';
import { FakePdfView } from './media/FakePdfView';
import { FakePhotoCamera } from './media/FakePhotoCamera';
import { fakeFilePicker } from './media/filePicker';
import { fakeFileSharing } from './media/fileSharing';
import { fakeFileStore } from './media/fileStore';
import { fakeFileTransfer } from './media/fileTransfer';
import { fakeImageResizer } from './media/imageResizer';

export function createFakeMediaServices(): MediaServices {
  return {
    fileStore: fakeFileStore,
    fileTransfer: fakeFileTransfer,
    imageResizer: fakeImageResizer,
    filePicker: fakeFilePicker,
    fileSharing: fakeFileSharing,
    PhotoCamera: FakePhotoCamera,
    PdfView: FakePdfView,
  };
}
