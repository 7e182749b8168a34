import { createServer, type Server } from '@streetglow/server/create-server';
import type { FastifyInstance } from 'fastify';
import type { FakeDependencies } from '../fakes/server/fake-dependencies.ts';
import { createPreviewApp } from './preview-app.ts';
import { allowPreviewOrigins } from './preview-cors.ts';

export type DevServer = AsyncDisposable & { server: Server; apiUrl: string; previewUrl: string };

type DevServerOptions = {
  dependencies: FakeDependencies;
  apiHost: string;
  /** A port of 0 selects a free one. */
  apiPort: number;
  previewPort: number;
  /** The Metro that bundles the preview. */
  metroUrl: string;
  /** False serves empty tiles, which spares a browser without a GPU most of its work. */
  hasBaseMap: boolean;
};

function getLoopbackUrl(app: FastifyInstance, hostname: string): string {
  return `http://${hostname}:${new URL(app.listeningOrigin).port}`;
}

/** Starts the production server with its worker, and the preview. The preview listens on loopback whatever `apiHost` is. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { dependencies, apiHost, apiPort, previewPort, metroUrl, hasBaseMap } = options;
  await using resources = new AsyncDisposableStack();

  const server = await createServer(dependencies);
  resources.defer(() => server.close());
  const getApiUrl = (): string => getLoopbackUrl(server.app, '127.0.0.1');
  const previewApp = await createPreviewApp({ getApiUrl, metroUrl, dependencies, hasBaseMap });
  resources.defer(() => previewApp.close());

  await previewApp.listen({ host: '127.0.0.1', port: previewPort });
  const previewUrl = getLoopbackUrl(previewApp, 'localhost');
  allowPreviewOrigins(server.app, [previewUrl, getLoopbackUrl(previewApp, '127.0.0.1')]);
  await server.app.listen({ host: apiHost, port: apiPort });
  await server.startWorker();

  const runningResources = resources.move();
  return { server, apiUrl: getApiUrl(), previewUrl, [Symbol.asyncDispose]: () => runningResources.disposeAsync() };
}
