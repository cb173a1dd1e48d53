// Replaces @dr.pogodin/react-native-fs in tests, and rejects what either platform rejects.
import {dirname} from 'node:path';

export const CachesDirectoryPath = '/app data/cache';

export const files = new Map<string, Buffer>();
const directories = new Set<string>();

function getFile(path: string): Buffer {
  const file = files.get(path);
  if (!file) {
    throw new Error(`ENOENT: ${path}`);
  }
  return file;
}

function createFile(path: string, file: Buffer): void {
  if (!directories.has(dirname(path))) {
    throw new Error(`ENOENT: ${dirname(path)}`);
  }
  files.set(path, file);
}

export function resetFileSystem(): void {
  files.clear();
  directories.clear();
}

export async function exists(path: string) {
  return files.has(path) || directories.has(path);
}

export async function mkdir(path: string) {
  directories.add(path);
}

export async function stat(path: string) {
  return {size: getFile(path).length};
}

export async function readFile(path: string, encoding: BufferEncoding) {
  return getFile(path).toString(encoding);
}

export async function writeFile(
  path: string,
  text: string,
  encoding: BufferEncoding,
) {
  createFile(path, Buffer.from(text, encoding));
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  if (files.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  createFile(destinationPath, getFile(sourcePath));
  files.delete(sourcePath);
}

export async function unlink(path: string) {
  if (!files.delete(path) && !directories.delete(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  for (const filePath of files.keys()) {
    if (dirname(filePath) === path) {
      files.delete(filePath);
    }
  }
}
