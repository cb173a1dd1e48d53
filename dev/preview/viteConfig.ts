import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import type {InlineConfig, Plugin} from 'vite';
import {createPdfPlugin} from './pdfPlugin';

// Libraries ship their browser implementations as `.web` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

// react-native-animatable, a dependency of react-native-modal, has JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Reanimated and the swipe rows need the worklets Babel plugin in the browser too. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /node_modules[\\/]react-native-(gesture-handler|reanimated|worklets)[\\/].*\.js$/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: {plugins: ['jsx']},
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? source, map: null};
      },
    },
  };
}

interface PreviewOptions {
  mode: 'development' | 'production';
  /** The API that `/api` is proxied to, so that the server needs no CORS. */
  apiUrl?: string;
}

export function createViteConfig({mode, apiUrl}: PreviewOptions): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    mode,
    logLevel: 'warn',
    plugins: [react(), createWorkletsPlugin(), createPdfPlugin()],
    define: {
      __DEV__: JSON.stringify(mode === 'development'),
      'process.env.NODE_ENV': JSON.stringify(mode),
      global: 'globalThis',
    },
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: `../../output/preview-${mode}`,
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {moduleTypes, checks: {pluginTimings: false}},
    },
    server: {
      host: '127.0.0.1',
      proxy: {
        '/api/': {target: apiUrl, rewrite: path => path.replace('/api', '')},
      },
    },
  };
}
