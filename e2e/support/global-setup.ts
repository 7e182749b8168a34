import { buildPreviewBundle, startPreviewMetro } from '@streetglow/dev/server/preview-metro.ts';
import { startBundleCache } from './bundle-cache.ts';

/** Builds the preview's development bundle, which reports React warnings, and serves it to the workers. */
export default async function setUpBundle(): Promise<() => Promise<void>> {
  await using resources = new AsyncDisposableStack();
  // CI=1 turns off Metro's file watcher.
  const metroUrl = process.env.E2E_METRO_URL || resources.use(await startPreviewMetro({ CI: '1' })).url;
  const bundleCache = resources.use(await startBundleCache(metroUrl));
  await buildPreviewBundle(bundleCache.url);
  process.env.E2E_BUNDLE_URL = bundleCache.url;

  const runningResources = resources.move();
  return () => runningResources.disposeAsync();
}
