import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** A test file's server opens up to 25 connections, and PostgreSQL accepts 100 by default. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    maxWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
    projects: [
      {
        test: {
          name: 'unit',
          // Jest runs the tests that need React Native: every *.test.tsx and the native adapters.
          include: ['{packages,dev,bench,apps/mobile}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'apps/mobile/src/platform/native/**', '**/*.integration.test.ts'],
          testTimeout: 180_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', '{apps,dev}/**/*.integration.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
