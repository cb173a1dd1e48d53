import {readSettings} from './settings';
import {startServer} from './startServer';

const SHUTDOWN_TIMEOUT_MS = 8000;

async function runServer(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  // The listeners stay registered, because npm forwards a second SIGINT on Ctrl-C.
  const signal = await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  server.log.info({signal}, 'Shutting down');
  setTimeout(
    () => server.server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await server.close();
}

runServer().catch(({message, code}: NodeJS.ErrnoException) => {
  console.error(`Bladetime server failed: ${message || code}`);
  process.exit(1);
});
