import {sql, type Kysely} from 'kysely';
import {DatabaseError} from 'pg';
import {APPLICATION_ROLE} from '../repositories/postgres/transactions';

const INSUFFICIENT_PRIVILEGE = '42501';
const DUPLICATE_ERROR_CODES = ['42710', '23505'];

interface RoleState {
  isMember: boolean;
  isPrivileged: boolean;
}

async function readRoleState(
  database: Kysely<unknown>,
): Promise<RoleState | undefined> {
  // From PostgreSQL 16, a membership permits SET ROLE only with its SET option.
  const {rows} = await sql<RoleState>`
    select
      pg_has_role(oid, case when current_setting('server_version_num')::int >= 160000
        then 'set' else 'member' end) as "isMember",
      rolsuper or rolbypassrls or pg_has_role(oid, 'pg_database_owner', 'member') as "isPrivileged"
    from pg_roles where rolname = ${APPLICATION_ROLE}
  `.execute(database);
  return rows[0];
}

async function executeRoleStatement(
  database: Kysely<unknown>,
  statement: string,
): Promise<void> {
  try {
    await sql.raw(statement).execute(database);
  } catch (error) {
    const code = error instanceof DatabaseError ? (error.code ?? '') : '';
    if (code === INSUFFICIENT_PRIVILEGE) {
      throw new Error(
        `The user in DATABASE_URL must be a member of the role ${APPLICATION_ROLE}. ` +
          `As a superuser, run "CREATE ROLE ${APPLICATION_ROLE} NOLOGIN" unless it exists, ` +
          `then "GRANT ${APPLICATION_ROLE} TO <user>".`,
      );
    }
    // Roles are cluster-wide, so no lock in one database orders this statement.
    if (!DUPLICATE_ERROR_CODES.includes(code)) {
      throw error;
    }
  }
}

/** Creates the role that requests run as, and makes the connecting user a member of it. */
export async function ensureApplicationRole(
  database: Kysely<unknown>,
): Promise<void> {
  if (!(await readRoleState(database))) {
    await executeRoleStatement(
      database,
      `create role ${APPLICATION_ROLE} nologin`,
    );
  }
  const roleState = await readRoleState(database);
  if (roleState?.isPrivileged) {
    throw new Error(
      `The role ${APPLICATION_ROLE} must not have SUPERUSER or BYPASSRLS, or own the database`,
    );
  }
  if (!roleState?.isMember) {
    await executeRoleStatement(
      database,
      `grant ${APPLICATION_ROLE} to current_user`,
    );
  }
}
