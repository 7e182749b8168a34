import type { FastifyInstance } from 'fastify';

const PREFLIGHT_LIFETIME_SECONDS = 7200;

/**
 * Lets the preview call the API, which has no CORS because a phone needs none.
 * @fastify/cors cannot be used: its OPTIONS route conflicts with the API's wildcard route.
 */
export function allowPreviewOrigins(app: FastifyInstance, previewOrigins: string[]): void {
  app.addHook('onRequest', async ({ headers, method }, reply) => {
    if (!headers.origin || !previewOrigins.includes(headers.origin)) return;
    reply.headers({
      'access-control-allow-origin': headers.origin,
      // The wildcard does not cover the authorization header.
      'access-control-allow-headers': 'authorization, *',
      'access-control-allow-methods': '*',
      'access-control-expose-headers': '*',
      'access-control-max-age': PREFLIGHT_LIFETIME_SECONDS,
    });
    if (method === 'OPTIONS') return reply.status(204).send();
  });
}
