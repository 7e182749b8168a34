import { COMMON_ERROR_STATUSES } from '@orpc/client';
import { SmartCoercionHandlerPlugin } from '@orpc/json-schema';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { ORPCError, ValidationError, type Router } from '@orpc/server';
import { MINUTE_MS } from '@streetglow/core/clock';
import { fastify, type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { readBearerToken, verifySessionToken } from './authentication.ts';
import { startBodyTimeout } from './body-timeout.ts';
import type { ServerContext } from './context.ts';
import type { RequestContext } from './procedures.ts';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
/** A body is parsed before its procedure authenticates the request, so this bounds the cost of a signed-out one. */
const MAX_SIGNED_OUT_BODY_BYTES = 32 * 1024;
/** Closes a connection without traffic, such as one whose client stopped reading an export. */
const IDLE_CONNECTION_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_REPORTED_ISSUE_COUNT = 5;
const STATUS_BY_ERROR_CODE: Record<string, number> = COMMON_ERROR_STATUSES;

/** Creates the Fastify app. Its plain routes throw `ORPCError` too, so every error response has one format. */
export function createHttpApp({ settings, logger }: ServerContext): FastifyInstance {
  const app = fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
  });

  app.addHook('onRequest', async (request, reply) => {
    startBodyTimeout(request, reply);
    // Responses are private unless their route says otherwise.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  });

  app.addHook('onResponse', async (request, reply) => {
    // The query string is omitted because it can hold coordinates and search text.
    const [path] = request.url.split('?');
    logger.info({ method: request.method, path, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) });
    // A keep-alive connection that was busy when the shutdown began would otherwise delay it until its timeout.
    if (!app.server.listening) app.server.closeIdleConnections();
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const apiError = toClientError(error, request) ?? toApiError(error, logger);
    return reply.status(STATUS_BY_ERROR_CODE[apiError.code] ?? 500).send(apiError.toJSON());
  });
  return app;
}

/** Serves the contract's routes. A plain Fastify route with the same path takes precedence. */
export function registerRouter(app: FastifyInstance, context: ServerContext, router: Router<RequestContext>): void {
  const handler = new OpenAPIHandler(router, {
    plugins: [new SmartCoercionHandlerPlugin()],
    clientInterceptors: [
      ({ next }) =>
        next().catch((error: unknown) => {
          throw toApiError(error, context.logger);
        }),
    ],
  });

  async function handleRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const { matched } = await handler.handle(request, reply, { context: { ...context, request } });
    if (!matched) throw new ORPCError('NOT_FOUND', { message: `no ${request.method} route matches the path` });
  }

  async function requireTokenForLargeBody(request: FastifyRequest): Promise<void> {
    const { headers } = request;
    const mayBeLarge = 'transfer-encoding' in headers || Number(headers['content-length']) > MAX_SIGNED_OUT_BODY_BYTES;
    if (mayBeLarge) await verifySessionToken(context, readBearerToken(request));
  }

  app.all('/auth/*', { bodyLimit: MAX_SIGNED_OUT_BODY_BYTES }, handleRequest);
  app.all('/*', { onRequest: requireTokenForLargeBody }, handleRequest);
}

/** Converts Fastify's own refusals, such as of a malformed or oversized body. */
function toClientError(
  { statusCode = 500, message }: FastifyError,
  request: FastifyRequest,
): ORPCError<string, unknown> | null {
  if (statusCode >= 500) return null;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ORPCError('PAYLOAD_TOO_LARGE', { message: `request body must be at most ${bodyLimit} bytes` });
  }
  const code = Object.keys(STATUS_BY_ERROR_CODE).find((errorCode) => STATUS_BY_ERROR_CODE[errorCode] === statusCode);
  return new ORPCError(code ?? 'BAD_REQUEST', { message });
}

function toApiError(error: unknown, logger: Logger): ORPCError<string, unknown> {
  if (!(error instanceof ORPCError) || error.code === 'INTERNAL_SERVER_ERROR') {
    logger.error({ err: error }, 'request failed');
    return new ORPCError('INTERNAL_SERVER_ERROR');
  }
  if (!(error.cause instanceof ValidationError)) return error;

  const issues = error.cause.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  return new ORPCError('BAD_REQUEST', { message: issues.map(formatIssue).join('; ') });
}

function formatIssue({ path = [], message }: ValidationError['issues'][number]): string {
  const keys = Array.from(path, (segment) => String(typeof segment === 'object' ? segment.key : segment));
  return `${keys.join('.') || 'input'} ${message}`;
}
