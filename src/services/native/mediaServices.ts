import type { MediaServices } from '../mediaServices';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { fileStore } from './fileStore';
import { fileTransfer } from './fileTransfer';
import { imageResizer } from './imageResizer';
import { PdfView } from './PdfView';
import { PhotoCamera } from './PhotoCamera';

export function createNativeMediaServices(): MediaServices {
  return { fileStore, fileTransfer, imageResizer, filePicker, fileSharing, PhotoCamera, PdfView };
}
