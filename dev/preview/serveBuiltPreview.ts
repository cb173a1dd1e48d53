import type {CalendarDate} from '@bladetime/core';
import {preview} from 'vite';
import {startDevApi} from '../api/startDevApi';
import {createViteConfig} from './viteConfig';

interface ServeOptions {
  mode: 'development' | 'production';
  databaseUrl: string | undefined;
  today: CalendarDate;
}

/** Serves an existing build of the preview and the development API on free loopback ports. */
export async function serveBuiltPreview({mode, ...apiOptions}: ServeOptions) {
  const api = await startDevApi(apiOptions);
  const previewServer = await preview({
    ...createViteConfig({mode, apiUrl: api.url}),
    preview: {port: 0},
  });
  return {
    apiUrl: api.url,
    previewUrl: previewServer.resolvedUrls?.local[0],
    async close() {
      await previewServer.close();
      await api.close();
    },
  };
}
