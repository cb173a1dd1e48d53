import {moveFile, readFile, stat} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {FilePicker} from '@services/types';
import {prepareTemporaryPath, toFilePath} from './temporaryFiles';

/** The provider's own name can be null or contain path separators. */
const COPY_FILE_NAME = 'document';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: Android providers report many different MIME types for CSV and JSON.
    const [document] = await pick({mode: 'import'});
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** A picked URI is short-lived: a content:// grant on Android, an Inbox file on iOS. */
async function copyToTemporaryPath(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = await prepareTemporaryPath(COPY_FILE_NAME);
  await moveFile(toFilePath(copy.localUri), path);
  return path;
}

export const filePicker: FilePicker = {
  async pickFile() {
    const document = await pickDocument();
    if (document === null) {
      return null;
    }
    const name = document.name ?? COPY_FILE_NAME;
    // On Android, keepLocalCopy reports an empty file as an error.
    if (document.size === 0) {
      return {name, sizeBytes: 0, readBytes: async () => new Uint8Array()};
    }
    const path = await copyToTemporaryPath(document.uri);
    // document.size is null when a cloud provider does not report it.
    const {size} = await stat(path);
    return {
      name,
      sizeBytes: size,
      readBytes: async () => fromBase64(await readFile(path, 'base64')),
    };
  },
};
