import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/base-config.ts';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  globalTeardown: './support/write-gallery.ts',
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  projects: [
    { name: '390', use: { viewport: { width: 390, height: 844 } } },
    { name: '320', use: { viewport: { width: 320, height: 568 } } },
  ],
});
