import { createRequire } from 'node:module';
import path from 'node:path';
import fastifyHttpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import { fastify, type FastifyInstance, type FastifyRequest } from 'fastify';
import type { FakeDependencies } from '../fakes/server/fake-dependencies.ts';
import { registerAppleCredentialRoute } from './apple-credential-route.ts';
import { registerCityRoutes } from './city-routes.ts';
import type { Inbox, PreviewConfig } from './preview-types.ts';

type PreviewAppOptions = {
  getApiUrl: () => string;
  metroUrl: string;
  dependencies: FakeDependencies;
  hasBaseMap: boolean;
};

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];
const MAX_INBOX_ITEM_COUNT = 50;

const previewRequire = createRequire(path.join(import.meta.dirname, '../preview/package.json'));
/** The directories of the files that sql.js and MapLibre load at run time. */
const LIBRARY_DIRECTORIES = ['sql.js/dist/sql-wasm-browser.wasm', 'maplibre-gl/dist/maplibre-gl-worker.mjs'].map(
  (specifier) => path.dirname(previewRequire.resolve(specifier)),
);

/** The Host check stops DNS rebinding, and the Origin check stops requests from other websites. */
function isSameOriginRequest({ hostname, host, headers }: FastifyRequest): boolean {
  return LOOPBACK_HOSTNAMES.includes(hostname) && (headers.origin === undefined || headers.origin === `http://${host}`);
}

function getInbox({ mailer, pushSender }: FakeDependencies): Inbox {
  // A new code replaces the earlier one, so each address is listed once.
  const recipients = new Set(
    mailer.sentMails
      .slice(-MAX_INBOX_ITEM_COUNT)
      .map((mail) => mail.to)
      .reverse(),
  );
  return {
    codes: [...recipients].map((email) => ({ email, code: mailer.getSignInCode(email) })),
    pushes: pushSender.sentPushes
      .slice(-MAX_INBOX_ITEM_COUNT)
      .map(({ target, message }) => ({ deviceToken: target.token, ...message }))
      .reverse(),
  };
}

/** Serves the preview's own endpoints under /_preview, and forwards every other request to Metro. */
export async function createPreviewApp(options: PreviewAppOptions): Promise<FastifyInstance> {
  const { getApiUrl, metroUrl, dependencies, hasBaseMap } = options;
  const app = fastify({ forceCloseConnections: true });

  app.addHook('onRequest', async (request, reply) => {
    if (!isSameOriginRequest(request))
      return reply.status(403).send('The preview accepts same-origin requests to localhost only.');
  });
  app.get('/_preview/config', async (): Promise<PreviewConfig> => ({ apiUrl: getApiUrl() }));
  app.get('/_preview/inbox', async () => getInbox(dependencies));
  registerAppleCredentialRoute(app, dependencies.appleServer);
  registerCityRoutes(app, hasBaseMap);
  await app.register(fastifyStatic, { root: LIBRARY_DIRECTORIES, prefix: '/_preview/libraries/' });
  await app.register(fastifyHttpProxy, { upstream: metroUrl, websocket: true });
  return app;
}
