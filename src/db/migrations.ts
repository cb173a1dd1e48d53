import {StorageError} from './StorageError';
import {FORMAT_VERSION_KEY} from './storageKeys';

export type StorageValues = Record<string, string>;

/** Receives every stored value and returns the values that it changes. */
export type Migration = (values: Readonly<StorageValues>) => StorageValues;

/** The migration at index `i` upgrades format version `i + 1`. Append only: never edit a released one. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Returns the values to write to reach the latest format version; empty when already there. */
export function migrateValues(
  values: Readonly<StorageValues>,
  migrations = MIGRATIONS,
): StorageValues {
  const latestVersion = migrations.length + 1;
  const storedVersion = Number(values[FORMAT_VERSION_KEY]);
  if (!Number.isInteger(storedVersion) || storedVersion < 1) {
    throw new StorageError(
      'unreadable',
      `formatVersion must be a positive integer, received ${values[FORMAT_VERSION_KEY]}`,
    );
  }
  if (storedVersion > latestVersion) {
    throw new StorageError(
      'newerFormat',
      `formatVersion must be at most ${latestVersion}, received ${storedVersion}`,
    );
  }

  const changedValues: StorageValues = {};
  for (const migrate of migrations.slice(storedVersion - 1)) {
    Object.assign(changedValues, migrate({...values, ...changedValues}), {
      [FORMAT_VERSION_KEY]: String(latestVersion),
    });
  }
  return changedValues;
}
