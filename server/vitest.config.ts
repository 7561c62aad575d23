import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // As in the production entry.
    setupFiles: ['zod/compile'],
    // Each file has its own database and server, so files can share loaded modules.
    isolate: false,
    // Each worker loads the whole server, and holds up to 10 of PostgreSQL's 100 default connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
