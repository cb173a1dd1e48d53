import {build, preview} from 'vite';
import {createViteConfig} from '../../dev/preview/viteConfig';

/** Serves a development build, so that React's warnings reach the console check. */
export default async function startTestServers() {
  const viteConfig = createViteConfig({mode: 'development'});
  await build(viteConfig);
  const previewServer = await preview({...viteConfig, preview: {port: 0}});
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0];
  return () => previewServer.close();
}
