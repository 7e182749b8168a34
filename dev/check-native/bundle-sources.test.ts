import { expect, it } from 'vitest';
import { findNonProductionSources } from './bundle-sources.ts';

it.each([
  '/dev/fakes/fake-clock.ts',
  '/e2e/fixtures.ts',
  '/apps/server/src/main.ts',
  '/apps/mobile/test/setup.ts',
  '/apps/mobile/src/ui/Button.test.tsx',
])('reports %s', (source) => {
  expect(findNonProductionSources([source])).toEqual([source]);
});

it.each([
  '__prelude__',
  '/apps/mobile/index.ts',
  '/apps/mobile/src/ui/Button.tsx',
  '/packages/core/src/geometry.ts',
  '/node_modules/library/dev/index.js',
])('accepts %s', (source) => {
  expect(findNonProductionSources([source])).toEqual([]);
});
