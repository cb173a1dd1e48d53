import {build} from 'vite';
import {serveBuiltPreview} from '../../dev/preview/serveBuiltPreview';
import {createViteConfig} from '../../dev/preview/viteConfig';
import {createTestDatabase} from '../../dev/testing/createTestDatabase';
import {TODAY} from './fixtures';

/** Serves a development build, so that React's warnings reach the console check. */
export default async function startTestServers() {
  await build(createViteConfig({mode: 'development'}));
  const database = process.env.DATABASE_URL
    ? await createTestDatabase()
    : undefined;
  const servers = await serveBuiltPreview({
    mode: 'development',
    databaseUrl: database?.url,
    today: TODAY,
  });
  process.env.API_URL = servers.apiUrl;
  process.env.PREVIEW_URL = servers.previewUrl;
  return async () => {
    await servers.close();
    await database?.drop();
  };
}
