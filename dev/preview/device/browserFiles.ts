import type {FilePicker, Services} from '@services/types';
import {
  assertStorageAvailable,
  type DeviceStore,
} from '../../services/deviceState';

const filePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        hidden: true,
      });
      function handleClose() {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      }
      input.addEventListener('change', handleClose);
      input.addEventListener('cancel', handleClose);
      document.body.append(input);
      input.click();
    }),
};

/** Files are blobs, and their URIs are object URLs. */
export function createBrowserFileServices(
  deviceStore: DeviceStore,
): Pick<Services, 'filePicker' | 'fileWriter' | 'pdfRenderer'> {
  const uris: string[] = [];

  function storeBlob(blob: Blob): string {
    assertStorageAvailable(deviceStore);
    const uri = URL.createObjectURL(blob);
    uris.push(uri);
    return uri;
  }

  return {
    filePicker,
    fileWriter: {
      writeTextFile: async (_fileName, text) => storeBlob(new Blob([text])),
      deleteTemporaryFiles: async () =>
        uris.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
    },
    pdfRenderer: {
      async renderPdf(_fileName, html) {
        const response = await fetch('/pdf', {method: 'POST', body: html});
        if (!response.ok) {
          throw new Error(`POST /pdf returned ${response.status}`);
        }
        return storeBlob(await response.blob());
      },
    },
  };
}
