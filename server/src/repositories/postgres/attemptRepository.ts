import {sql} from 'kysely';
import type {AttemptRepository} from '../types';
import type {Database} from './database';
import {deleteUnlockedRows} from './deleteUnlockedRows';
import {runRestricted} from './transactions';

export function createAttemptRepository(database: Database): AttemptRepository {
  return {
    addAttempts(keys, delta, {now, expiresAt}) {
      const lookupKey = keys.map(key => key.subjectHash).join(',');
      const attemptCount = Math.max(0, delta);
      return runRestricted(database, {lookupKey}, async transaction => {
        // The upsert locks the counters in the order of `keys`, so it cannot deadlock.
        const rows = await transaction
          .insertInto('attempts')
          .values(keys.map(key => ({...key, attemptCount, expiresAt})))
          .onConflict(conflict =>
            conflict.columns(['subjectHash', 'scope']).doUpdateSet({
              attemptCount: sql`case when attempts.expires_at <= ${now} then excluded.attempt_count
                else greatest(0, attempts.attempt_count + ${delta}) end`,
              expiresAt: sql`case when attempts.expires_at <= ${now} then excluded.expires_at
                else attempts.expires_at end`,
            }),
          )
          .returningAll()
          .execute();
        const emptyRows = rows.filter(row => row.attemptCount === 0);
        if (emptyRows.length > 0) {
          await transaction
            .deleteFrom('attempts')
            .where(({or, and}) =>
              or(
                emptyRows.map(({subjectHash, scope}) =>
                  and({subjectHash, scope}),
                ),
              ),
            )
            .execute();
        }
        return rows.map(row => row.attemptCount);
      });
    },
    async deleteAttempts(subjectHashes) {
      const lookupKey = subjectHashes.join(',');
      await runRestricted(database, {lookupKey}, transaction =>
        deleteUnlockedRows(
          transaction,
          'attempts',
          sql`subject_hash = any(${subjectHashes})`,
        ),
      );
    },
  };
}
