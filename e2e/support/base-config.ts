import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { DEMO_TIME_ZONE } from '@streetglow/dev/demo/demo-constants.ts';
import which from 'which';

// Workers inherit the variable, so concurrent runs each keep their own output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

/** A test's server opens up to 25 connections, and PostgreSQL accepts 100 by default. */
const MAX_WORKER_COUNT = 3;

export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(import.meta.dirname, '../../test-results', process.env.E2E_RUN_ID),
  globalSetup: path.join(import.meta.dirname, 'global-setup.ts'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.min(MAX_WORKER_COUNT, Math.ceil(availableParallelism() / 2)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: DEMO_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
      // Hinting rounds glyph advances to whole pixels, which a phone does not.
      args: ['--font-render-hinting=none'],
    },
  },
};
