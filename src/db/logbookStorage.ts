import {
  mapInBatches,
  splitIntoChunks,
  type RecordType,
  type Task,
} from '@bladetime/core';
import type {KeyValueStorage} from '@services/types';
import {DEFAULT_DOCUMENTS, type Documents} from './documents';
import {DEFAULT_PREFERENCES} from './documents/preferences';
import {FORMAT_VERSION, migrateValues, type StorageValues} from './migrations';
import {StorageError} from './StorageError';
import {
  FORMAT_VERSION_KEY,
  getDocumentKey,
  getPartitionType,
} from './storageKeys';
import type {StoredRecord} from './storedRecord';

// Android SQLite binds at most 999 parameters per statement.
const MAX_KEYS_PER_READ = 999;

// Android cannot read a row larger than its 2 MB CursorWindow. A UTF-16 code unit takes at most
// 3 bytes in UTF-8, and the JSON around user text is ASCII.
const MAX_VALUE_LENGTH = 800_000;

/** A partition can hold over a thousand records, so a task may pause after each. */
export const PARTITION_BATCH_SIZE = 1;

/** The records stored under one key. */
export interface Partition {
  key: string;
  type: RecordType;
  records: readonly StoredRecord[];
}

export async function readAllValues(
  storage: KeyValueStorage,
): Promise<StorageValues> {
  const values: StorageValues = {};
  const keys = await storage.getAllKeys();
  for (const keyChunk of splitIntoChunks(keys, MAX_KEYS_PER_READ)) {
    const chunkValues = await storage.getMany(keyChunk);
    for (const key of keyChunk) {
      const value = chunkValues[key];
      if (typeof value !== 'string') {
        throw new StorageError(
          'unreadable',
          `Key ${key} is listed but has no value`,
        );
      }
      values[key] = value;
    }
  }
  return values;
}

/** Rejects when a value cannot be read or parsed, or has a newer format version. */
export async function readLogbook(
  storage: KeyValueStorage,
): Promise<{partitions: Partition[]; documents: Documents}> {
  const storedValues = await readAllValues(storage);
  if (Object.keys(storedValues).length === 0) {
    return {partitions: [], documents: DEFAULT_DOCUMENTS};
  }
  const migratedValues = migrateValues(storedValues);
  const values = {...storedValues, ...migratedValues};

  const partitions = Object.entries(values).flatMap(([key, value]) => {
    const type = getPartitionType(key);
    return type
      ? [{key, type, records: JSON.parse(value) as StoredRecord[]}]
      : [];
  });
  const documents = {...DEFAULT_DOCUMENTS};
  for (const name of Object.keys(DEFAULT_DOCUMENTS)) {
    const value = values[getDocumentKey(name)];
    if (value !== undefined) {
      Object.assign(documents, {[name]: JSON.parse(value)});
    }
  }
  documents.preferences = {...DEFAULT_PREFERENCES, ...documents.preferences};

  if (Object.keys(migratedValues).length > 0) {
    await storage.setMany(migratedValues);
  }
  return {partitions, documents};
}

function serializeValue(key: string, content: unknown): [string, string] {
  const value = JSON.stringify(content);
  if (value.length > MAX_VALUE_LENGTH) {
    throw new StorageError(
      'valueTooLarge',
      `${key} must be at most ${MAX_VALUE_LENGTH} characters, received ${value.length}`,
    );
  }
  return [key, value];
}

/** Returns the values that store `partitions` and `documents`. Throws a `StorageError`. */
export function* serializeLogbook(
  partitions: readonly Partition[],
  documents: Partial<Documents>,
): Task<StorageValues> {
  const partitionEntries = yield* mapInBatches(
    partitions,
    ({key, records}) => serializeValue(key, records),
    PARTITION_BATCH_SIZE,
  );
  return Object.fromEntries([
    serializeValue(FORMAT_VERSION_KEY, FORMAT_VERSION),
    ...partitionEntries,
    ...Object.entries(documents).map(([name, document]) =>
      serializeValue(getDocumentKey(name), document),
    ),
  ]);
}

/** Writes `values` in one atomic call. */
export async function writeValues(
  storage: KeyValueStorage,
  values: StorageValues,
): Promise<void> {
  try {
    await storage.setMany(values);
  } catch (error) {
    throw new StorageError(
      'writeFailed',
      `setMany failed for ${Object.keys(values).length} keys`,
      {cause: error},
    );
  }
}
