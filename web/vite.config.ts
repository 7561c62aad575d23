import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, type Plugin } from 'vite';
import {
  buildServiceWorker,
  copyFaceDetectionAssets,
} from './offlinePlugins.ts';

const WEB_PORT = Number(process.env.WEB_PORT ?? 5173);
const SERVER_URL =
  process.env.SERVER_URL ?? `http://127.0.0.1:${process.env.PORT ?? 4000}`;
const DEV_ENTRY_PATH = fileURLToPath(
  new URL('../dev/web.tsx', import.meta.url),
);
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// Some React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** The development server starts from dev/web.tsx; builds start from web/main.tsx. */
function serveDevEntry(): Plugin {
  return {
    name: 'padak:dev-entry',
    apply: 'serve',
    transformIndexHtml: {
      order: 'pre',
      handler: html =>
        html.replace('/main.tsx', normalizePath(`/@fs/${DEV_ENTRY_PATH}`)),
    },
  };
}

export default defineConfig(({ mode }) => ({
  plugins: [
    react(),
    serveDevEntry(),
    copyFaceDetectionAssets(),
    buildServiceWorker(),
  ],
  cacheDir: `../node_modules/.vite/web-${WEB_PORT}`,
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // A dependency that is discovered late reloads the page.
    entries: [normalizePath(DEV_ENTRY_PATH), '**/*.worker.ts'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: {
    port: WEB_PORT,
    strictPort: true,
    proxy: { '/api/': SERVER_URL, '/dev/': SERVER_URL },
  },
  build: {
    // `npm run release:check` enforces the gzipped size of the first load.
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      checks: { bundlerTimings: false },
    },
  },
}));
