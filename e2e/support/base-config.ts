import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { DEMO_TIME_ZONE } from '@streetglow/dev/demo/demo-constants.ts';
import which from 'which';

// Workers inherit the variable, so concurrent runs each keep their own output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(import.meta.dirname, '../../test-results', process.env.E2E_RUN_ID),
  globalSetup: path.join(import.meta.dirname, 'global-setup.ts'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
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
