import fastifyWebsocket from '@fastify/websocket';
import { fastify } from 'fastify';

type CachedResponse = { status: number; contentType: string; body: Buffer };

async function fetchResponse(url: string, accept = '*/*'): Promise<CachedResponse> {
  const response = await fetch(url, { headers: { accept } });
  return {
    status: response.status,
    contentType: response.headers.get('content-type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/** Requests each file from Metro once, so that an edit during a run neither reloads a page nor changes later tests. */
export async function startBundleCache(metroUrl: string): Promise<AsyncDisposable & { url: string }> {
  const responsesByPath = new Map<string, Promise<CachedResponse>>();
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyWebsocket);

  // A development bundle warns unless its reload sockets connect.
  for (const socketPath of ['/hot', '/message']) app.get(socketPath, { websocket: true }, () => {});

  app.get('/*', async ({ url, headers }, reply) => {
    const responsePromise = responsesByPath.get(url) ?? fetchResponse(new URL(metroUrl).origin + url, headers.accept);
    responsesByPath.set(url, responsePromise);
    const { status, contentType, body } = await responsePromise;
    return reply.status(status).type(contentType).send(body);
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, [Symbol.asyncDispose]: () => app.close() };
}
