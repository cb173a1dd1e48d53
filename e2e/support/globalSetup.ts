import {build, preview} from 'vite';
import {startDevApi} from '../../dev/api/startDevApi';
import {createViteConfig} from '../../dev/preview/viteConfig';
import {createTestDatabase} from '../../dev/testing/createTestDatabase';
import {TODAY} from './fixtures';

/** Serves a development build, so that React's warnings reach the console check. */
export default async function startTestServers() {
  await build(createViteConfig({mode: 'development'}));
  const database = process.env.DATABASE_URL
    ? await createTestDatabase()
    : undefined;
  const api = await startDevApi({
    databaseUrl: database?.url,
    today: TODAY,
  });
  const previewServer = await preview({
    ...createViteConfig({mode: 'development', apiUrl: api.url}),
    preview: {port: 0},
  });
  process.env.API_URL = api.url;
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0];
  return async () => {
    await previewServer.close();
    await api.close();
    await database?.drop();
  };
}
