import {toCalendarDate, type CalendarDate} from '@bladetime/core';
import {buildServer} from '../../server/src/buildServer';
import {openPostgresRepositories} from '../../server/src/repositories/postgres/openPostgresRepositories';
import {createMemoryRepositories} from './createMemoryRepositories';
import {seedTestAccounts} from './seedTestAccounts';

const HOST = '127.0.0.1';

interface DevApiOptions {
  /** Without it, the data is kept in memory. */
  databaseUrl?: string;
  /** A free port is used when this one is busy or not given. */
  preferredPort?: number;
  /** The date for which the sample data is built. */
  today?: CalendarDate;
}

/** Serves the real routes on loopback, with the test logins seeded. */
export async function startDevApi({
  databaseUrl,
  preferredPort = 0,
  today = toCalendarDate(new Date()),
}: DevApiOptions = {}) {
  const repositories = databaseUrl
    ? await openPostgresRepositories(databaseUrl)
    : createMemoryRepositories();
  const server = buildServer({repositories});
  await seedTestAccounts(server, repositories, today);
  const url = await server
    .listen({host: HOST, port: preferredPort})
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') {
        throw error;
      }
      return server.listen({host: HOST, port: 0});
    });
  return {url, close: () => server.close()};
}
