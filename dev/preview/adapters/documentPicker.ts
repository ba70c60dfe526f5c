import type { DocumentPicker, PickedFile } from '@glosa/mobile/src/services/dependencies';

export function createPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: () => undefined,
  };
}

export const documentPicker: DocumentPicker = {
  pickFiles: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
        hidden: true,
      });
      function resolveFiles(): void {
        resolve(Array.from(input.files ?? [], createPickedFile));
        input.remove();
      }
      input.addEventListener('change', resolveFiles);
      input.addEventListener('cancel', resolveFiles);
      document.body.append(input);
      input.click();
    }),
};
