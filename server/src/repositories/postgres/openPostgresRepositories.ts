import {sql} from 'kysely';
import {migrateDatabase} from '../../migrations/migrateDatabase';
import type {Repositories, StoredToken} from '../types';
import {createAccountRepository} from './accountRepository';
import {createAttemptRepository} from './attemptRepository';
import {createDatabase} from './database';
import {deleteUnlockedRows} from './deleteUnlockedRows';
import {createMemberRepository} from './memberRepository';
import {createRecordRepository} from './recordRepository';
import {createSnapshotRepository} from './snapshotRepository';
import {
  rethrowDatabaseError,
  runMaintenance,
  runRestricted,
} from './transactions';
import {createUnitRepository} from './unitRepository';

/** Migrates the database and opens a connection pool. */
export async function openPostgresRepositories(
  databaseUrl: string,
): Promise<Repositories> {
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);
  return {
    attempts: createAttemptRepository(database),
    checkHealth: () => runRestricted(database, {}, async () => {}),
    findAccountByEmail: email =>
      runRestricted(database, {lookupKey: email}, transaction =>
        transaction
          .selectFrom('accounts')
          .selectAll()
          .where('email', '=', email)
          .executeTakeFirst(),
      ),
    findToken: tokenHash =>
      database
        .selectFrom(sql<StoredToken>`find_token(${tokenHash})`.as('token'))
        .select(['userId', 'expiresAt'])
        .executeTakeFirst()
        .catch(rethrowDatabaseError),
    deleteExpiredRows: now =>
      runMaintenance(database, async transaction => {
        const isExpired = sql<boolean>`expires_at <= ${now}`;
        await deleteUnlockedRows(transaction, 'tokens', isExpired);
        await deleteUnlockedRows(transaction, 'attempts', isExpired);
      }),
    runAsUser: (userId, task) =>
      runRestricted(database, {userId}, transaction =>
        task({
          userId,
          accounts: createAccountRepository(transaction, userId),
          records: createRecordRepository(transaction, userId),
          units: createUnitRepository(transaction),
          members: createMemberRepository(transaction, userId),
          snapshots: createSnapshotRepository(transaction, userId),
        }),
      ),
    close: () => database.destroy(),
  };
}
