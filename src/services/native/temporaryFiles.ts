import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

// The cache is the only private directory that react-native-share's Android FileProvider serves.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary-files`;

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns a writable path with no file at it: on iOS, moveFile rejects an existing destination. */
export async function prepareTemporaryPath(fileName: string): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  await mkdir(TEMPORARY_DIRECTORY);
  await deleteIfExists(path);
  return path;
}

export function deleteTemporaryFiles(): Promise<void> {
  return deleteIfExists(TEMPORARY_DIRECTORY);
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs removes the scheme of a file URI but does not percent-decode it. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
