import {createServer} from 'vite';
import {createViteConfig} from './preview/viteConfig';

async function startDevelopment() {
  const previewServer = await createServer(
    createViteConfig({mode: 'development'}),
  );
  await previewServer.listen();
  console.log(`Bladetime preview: ${previewServer.resolvedUrls?.local[0]}`);
}

void startDevelopment();
