import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { findNonProductionSources } from './bundle-sources.ts';
import { runExpoCommand } from './expo-command.ts';

type ExportMetadata = { fileMetadata: Record<'ios' | 'android', { bundle: string }> };

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

async function checkBundle(platformName: string, bundlePath: string): Promise<void> {
  const bundle = await readFile(bundlePath);
  assert.equal(bundle.readBigUInt64LE(), HERMES_MAGIC_NUMBER, `The ${platformName} bundle is not Hermes bytecode`);

  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  assert.ok(sources.includes('/apps/mobile/index.ts'), `The ${platformName} source map lacks /apps/mobile/index.ts`);
  assert.deepEqual({ nonProductionSources: findNonProductionSources(sources) }, { nonProductionSources: [] });

  const sizeMegabytes = (bundle.length / 1e6).toFixed(1);
  console.log(
    `  ${platformName}: ${sizeMegabytes} MB of Hermes bytecode from ${sources.length} modules, none from dev/`,
  );
}

export async function checkBundles(outputDirectory: string): Promise<void> {
  await runExpoCommand('expo', ['export', '--source-maps', '--output-dir', outputDirectory]);
  const metadata: ExportMetadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  await checkBundle('iOS', path.join(outputDirectory, metadata.fileMetadata.ios.bundle));
  await checkBundle('Android', path.join(outputDirectory, metadata.fileMetadata.android.bundle));
}
