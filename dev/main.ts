import {createServer} from 'vite';
import {startDevApi} from './api/startDevApi';
import {createViteConfig} from './preview/viteConfig';
import {TEST_LOGINS} from './testLogins';

/** Debug builds of the phone app connect to this port. */
const DEFAULT_API_PORT = 3000;

async function startDevelopment() {
  const databaseUrl = process.env.DATABASE_URL;
  const preferredPort = Number(process.env.PORT || DEFAULT_API_PORT);
  const api = await startDevApi({databaseUrl, preferredPort});
  const previewServer = await createServer(
    createViteConfig({mode: 'development', apiUrl: api.url}),
  );
  await previewServer.listen();

  const storage = databaseUrl
    ? 'PostgreSQL, from DATABASE_URL'
    : 'in memory; set DATABASE_URL to use PostgreSQL';
  console.log(`Bladetime preview: ${previewServer.resolvedUrls?.local[0]}`);
  console.log(`API: ${api.url} (${storage})`);
  if (preferredPort !== 0 && !api.url.endsWith(`:${preferredPort}`)) {
    console.log(`Port ${preferredPort} is busy, so the API uses a free port.`);
  }
  console.log('Test logins:');
  for (const {email, password} of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(24)}${password}`);
  }
}

void startDevelopment();
