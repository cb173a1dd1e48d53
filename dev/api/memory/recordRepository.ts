import {getRecordKey, RECORD_TYPES} from '@bladetime/core';
import type {
  RecordRepository,
  StoredChange,
} from '../../../server/src/repositories/types';
import {updateRow, type Tables} from './tables';

export function createRecordRepository(
  {recordsByUserId, accountsById}: Tables,
  userId: string,
): RecordRepository {
  const changesByKey =
    recordsByUserId.get(userId) ?? new Map<string, StoredChange>();
  return {
    findRecords: async ids =>
      ids.flatMap(id =>
        RECORD_TYPES.flatMap(
          type => changesByKey.get(getRecordKey(type, id)) ?? [],
        ),
      ),
    listRecords: async ({since, limit, type}) =>
      [...changesByKey.values()]
        .filter(
          change => change.writtenAt > since && (!type || change.type === type),
        )
        .slice(0, limit)
        .map(change => ({
          type: change.type,
          recordJson: JSON.stringify(change.record),
          writtenAt: change.writtenAt,
        })),
    async writeRecords(changes, cursor) {
      for (const change of changes) {
        const key = getRecordKey(change.type, change.record.id);
        // Deleting first moves the key to the end of the map's order.
        changesByKey.delete(key);
        changesByKey.set(key, change);
      }
      recordsByUserId.set(userId, changesByKey);
      updateRow(accountsById, userId, {cursor});
    },
  };
}
