import path from 'node:path';
import getPort from 'get-port';
import { startMetro, type MetroProcess } from './metro-process.ts';

/** Starts the Metro that bundles the browser preview, on a free loopback port. */
export async function startPreviewMetro(environment?: Record<string, string>): Promise<MetroProcess> {
  return startMetro({
    projectDirectory: path.join(import.meta.dirname, '../preview'),
    port: await getPort(),
    expoArguments: ['--localhost'],
    environment,
  });
}

/** Requests the preview's bundle, so that Metro has built it before a browser asks. Rejects with Metro's error. */
export async function buildPreviewBundle(metroUrl: string): Promise<void> {
  const html = await (await fetch(metroUrl, { headers: { accept: 'text/html' } })).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)?.[1];
  if (!bundlePath) throw new Error(`The page at ${metroUrl} references no bundle`);
  const response = await fetch(new URL(bundlePath, metroUrl));
  const body = await response.text();
  if (!response.ok)
    throw new Error(`Bundling the preview failed with status ${response.status}: ${body.slice(0, 2000)}`);
}
