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
  /** Starts the server's clock at 09:00 on this date, so that tests do not depend on the real one. */
  today?: CalendarDate;
}

/** Serves the real routes on loopback, with the test logins seeded. */
export async function startDevApi({
  databaseUrl,
  preferredPort = 0,
  today,
}: DevApiOptions = {}) {
  const repositories = databaseUrl
    ? await openPostgresRepositories(databaseUrl)
    : createMemoryRepositories();
  const offsetMs = today ? Date.parse(`${today}T09:00`) - Date.now() : 0;
  const clock = {getNow: () => new Date(Date.now() + offsetMs)};
  const server = buildServer({repositories, clock});
  await seedTestAccounts(server, repositories, toCalendarDate(clock.getNow()));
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
