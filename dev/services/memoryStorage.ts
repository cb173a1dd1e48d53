import type {KeyValueStorage} from '@services/types';

interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
}

export function createMemoryStorage(
  initialValues: Record<string, string> = {},
): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    clear: async () => values.clear(),
  };
}
