import type {FastifyInstance} from 'fastify';
import {buildServer} from './buildServer';
import {openPostgresRepositories} from './repositories/postgres/openPostgresRepositories';
import type {Settings} from './settings';

const CLEANUP_INTERVAL_MS = 3_600_000;

/** Migrates the database, listens, and deletes expired rows until the server closes. */
export async function startServer({
  databaseUrl,
  host,
  port,
  tls,
  trustProxy,
}: Settings): Promise<FastifyInstance> {
  const repositories = await openPostgresRepositories(databaseUrl);
  const server = buildServer({
    repositories,
    tls,
    trustProxy,
    logStream: process.stdout,
  });

  const deleteExpiredRows = () =>
    repositories
      .deleteExpiredRows(new Date())
      .catch(error =>
        server.log.error({err: error}, 'Cleanup of expired rows failed'),
      );
  await deleteExpiredRows();
  const cleanupTimer = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', async () => clearInterval(cleanupTimer));

  await server.listen({host, port});
  return server;
}
