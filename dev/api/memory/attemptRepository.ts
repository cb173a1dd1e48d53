import type {AttemptRepository} from '../../../server/src/repositories/types';
import {deleteRows, type Tables} from './tables';

export function createAttemptRepository({
  attemptsByKey,
}: Tables): AttemptRepository {
  return {
    addAttempts: async (keys, delta, {now, expiresAt}) =>
      keys.map(({subjectHash, scope}) => {
        const key = `${subjectHash}/${scope}`;
        const storedRow = attemptsByKey.get(key);
        const row =
          storedRow && storedRow.expiresAt > now
            ? storedRow
            : {subjectHash, attemptCount: 0, expiresAt};
        const attemptCount = Math.max(0, row.attemptCount + delta);
        if (attemptCount === 0) {
          attemptsByKey.delete(key);
        } else {
          attemptsByKey.set(key, {...row, attemptCount});
        }
        return attemptCount;
      }),
    deleteAttempts: async subjectHashes =>
      deleteRows(attemptsByKey, row => subjectHashes.includes(row.subjectHash)),
  };
}
