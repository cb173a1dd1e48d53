import {sql, type Expression} from 'kysely';
import type {Database} from './database';

/** Skips the rows that a request has locked, because waiting for them could deadlock with it. */
export async function deleteUnlockedRows(
  transaction: Database,
  tableName: 'tokens' | 'attempts',
  condition: Expression<boolean>,
): Promise<void> {
  const table = sql.table(tableName);
  await sql`
    delete from ${table}
    where ctid in (select ctid from ${table} where ${condition} for update skip locked)
  `.execute(transaction);
}
