import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          // Jest runs the tests that need React Native: every *.test.tsx and the native adapters.
          include: ['{packages,dev,apps/mobile}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'apps/mobile/src/platform/native/**', '**/*.integration.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', '{apps,dev}/**/*.integration.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
