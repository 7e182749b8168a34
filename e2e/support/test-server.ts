import { cp, mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '@streetglow/dev/database.ts';
import { createFakeDependencies, type FakeDependencies } from '@streetglow/dev/fakes/server/fake-dependencies.ts';
import { startDevServer } from '@streetglow/dev/server/dev-server.ts';
import type { ServerContext, ServerSettings } from '@streetglow/server/infrastructure/context';
import type { Template } from './template-database.ts';

export type TestServer = AsyncDisposable &
  FakeDependencies & { context: ServerContext; url: string; previewUrl: string };

type TestServerOptions = { template: Template; settings: Partial<ServerSettings>; hasBaseMap: boolean };

/** Starts the API, its worker and the preview on free ports, over a copy of `template`. */
export async function startTestServer({ template, settings, hasBaseMap }: TestServerOptions): Promise<TestServer> {
  const metroUrl = process.env.E2E_BUNDLE_URL;
  if (!metroUrl) throw new Error('E2E_BUNDLE_URL is unset, because the global setup has not run');

  await using resources = new AsyncDisposableStack();
  const databaseUrl = resources.adopt(await createTemporaryDatabase(template.databaseUrl), dropDatabase);
  const mediaDirectory = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'streetglow-media-'))).path;
  await cp(template.mediaDirectory, mediaDirectory, { recursive: true });

  const dependencies = createFakeDependencies(databaseUrl, { mediaDirectory, ...settings });
  const { server, apiUrl, previewUrl } = resources.use(
    await startDevServer({ dependencies, apiHost: '127.0.0.1', apiPort: 0, previewPort: 0, metroUrl, hasBaseMap }),
  );

  const runningResources = resources.move();
  return {
    ...dependencies,
    context: server.context,
    url: apiUrl,
    previewUrl,
    [Symbol.asyncDispose]: () => runningResources.disposeAsync(),
  };
}
