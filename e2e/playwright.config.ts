import { defineConfig } from '@playwright/test';
import { baseConfig } from './support/base-config.ts';

export default defineConfig(baseConfig, { testMatch: '*.spec.ts' });
