import {Kysely, Migrator, PostgresDialect, sql} from 'kysely';
import {createPool} from '../repositories/postgres/database';
import {MIGRATIONS} from '.';
import {ensureApplicationRole} from './applicationRole';

async function assertDatabaseOwner(database: Kysely<unknown>): Promise<void> {
  const {rows} = await sql<{isOwner: boolean}>`
    select pg_has_role('pg_database_owner', 'usage') as "isOwner"
  `.execute(database);
  if (!rows[0]?.isOwner) {
    throw new Error('The user in DATABASE_URL must own the database');
  }
}

/** Kysely's migrator holds an advisory lock, so instances can start at the same time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool({connectionString: databaseUrl});
  const database = new Kysely<unknown>({dialect: new PostgresDialect({pool})});
  try {
    await assertDatabaseOwner(database);
    await ensureApplicationRole(database);
    const {error} = await new Migrator({
      db: database,
      provider: {getMigrations: async () => MIGRATIONS},
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    await database.destroy();
  }
}
