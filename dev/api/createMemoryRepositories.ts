import type {Repositories} from '../../server/src/repositories/types';
import {createOperationQueue} from '../../src/store/operationQueue';
import {createAccountRepository} from './memory/accountRepository';
import {createAttemptRepository} from './memory/attemptRepository';
import {createRecordRepository} from './memory/recordRepository';
import {createTables, deleteRows} from './memory/tables';
import {
  createMemberRepository,
  createSnapshotRepository,
  createUnitRepository,
} from './memory/unitRepositories';

/** Transactions run one at a time, with no rollback and no row-level security. */
export function createMemoryRepositories(): Repositories {
  const tables = createTables();
  const enqueueOperation = createOperationQueue();
  return {
    attempts: createAttemptRepository(tables),
    checkHealth: async () => {},
    close: async () => {},
    async findAccountByEmail(email) {
      const userId = tables.userIdsByEmail.get(email);
      return userId === undefined ? undefined : tables.accountsById.get(userId);
    },
    findToken: async tokenHash => tables.tokensByHash.get(tokenHash),
    async deleteExpiredRows(now) {
      deleteRows(tables.tokensByHash, row => row.expiresAt <= now);
      deleteRows(tables.attemptsByKey, row => row.expiresAt <= now);
    },
    runAsUser: (userId, task) =>
      enqueueOperation(() =>
        task({
          userId,
          accounts: createAccountRepository(tables, userId),
          records: createRecordRepository(tables, userId),
          units: createUnitRepository(tables),
          members: createMemberRepository(tables, userId),
          snapshots: createSnapshotRepository(tables, userId),
        }),
      ),
  };
}
