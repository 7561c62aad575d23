import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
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

/** Reanimated reads each worklet's dependencies from the closure that this Babel plugin records. */
function compileWorklets(): Plugin {
  return {
    name: 'padak:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        // In a browser, the internals of reanimated and worklets run without it.
        id: {
          include: /\.[jt]sx?$/,
          exclude:
            /node_modules\/(\.vite|react-native-(reanimated|worklets))\//,
        },
        code: /['"]worklet['"]|from ['"]react-native-(reanimated|worklets|gesture-handler)['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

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
    compileWorklets(),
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
      plugins: [compileWorklets()],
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
