import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const ADMIN_PORT = Number(process.env.ADMIN_PORT ?? 5174);
const SERVER_URL =
  process.env.SERVER_URL ?? `http://127.0.0.1:${process.env.PORT ?? 4000}`;

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  cacheDir: `../node_modules/.vite/admin-${ADMIN_PORT}`,
  // React, Mantine and the router make up the entry chunk; each page is a chunk of its own.
  build: { chunkSizeWarningLimit: 800 },
  server: {
    port: ADMIN_PORT,
    strictPort: true,
    proxy: { '/api/': SERVER_URL },
  },
});
