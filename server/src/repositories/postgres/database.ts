import type {LogbookRecord, RecordType, StatusSnapshot} from '@bladetime/core';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type ColumnType,
  type Generated,
  type JSONColumnType,
} from 'kysely';
import {Socket} from 'node:net';
import {Pool, TypeOverrides, types, type PoolConfig} from 'pg';
import type {Account, AttemptKey, Member, StoredToken, Unit} from '../types';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 8000;
/** Longer than the statement timeout and the pool's idle timeout of 10 s. */
const SOCKET_TIMEOUT_MS = 30_000;

interface Tables {
  accounts: Omit<Account, 'cursor'> & {cursor: Generated<number>};
  tokens: StoredToken & {tokenHash: string};
  records: {
    userId: string;
    type: RecordType;
    id: string;
    writtenAt: number;
    record: JSONColumnType<LogbookRecord>;
  };
  units: Unit;
  memberships: Omit<Member, 'joinedAt'> & {
    unitId: string;
    joinedAt: ColumnType<Date, string, never>;
  };
  snapshots: {
    userId: string;
    unitId: string;
    snapshot: JSONColumnType<StatusSnapshot>;
    receivedAt: Date;
  };
  attempts: AttemptKey & {attemptCount: number; expiresAt: Date};
}

export type Database = Kysely<Tables>;

export function createPool(config: PoolConfig): Pool {
  const pool = new Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...config,
  });
  // An `error` event without a listener ends the process. The affected query rejects as well,
  // and the pool discards the connection.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** Without a timeout, a database host that stops responding would hold its connections forever. */
function createSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy());
}

export function createDatabase(databaseUrl: string): Database {
  // Every bigint is a timestamp in microseconds, which a double holds exactly.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = createPool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    stream: createSocket,
    types: typeParsers,
  });
  return new Kysely({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}
