import type { FilePicker, PickedFile } from '../../../src/services/mediaServices';

function toPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    mime: file.type || 'application/octet-stream',
    sizeBytes: file.size,
    createTemporaryCopy: () => Promise.resolve(URL.createObjectURL(file)),
  };
}

export const fakeFilePicker: FilePicker = {
  pickFiles: ({ allowMultiple }) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = allowMultiple;
      input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile));
      input.oncancel = () => resolve([]);
      input.click();
    }),
};
