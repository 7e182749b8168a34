import { finished } from 'node:stream';
import { ORPCError } from '@orpc/server';
import { SECOND_MS } from '@streetglow/core/clock';
import type { FastifyReply, FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The time within which the whole request body must arrive. */
    bodyTimeoutMs?: number;
  }
}

const DEFAULT_BODY_TIMEOUT_MS = 30 * SECOND_MS;

/** Answers 408 to a slow body. Node's `requestTimeout` has one value for all routes, and an import takes hours. */
export function startBodyTimeout(request: FastifyRequest, reply: FastifyReply): void {
  const hasBody = 'content-length' in request.headers || 'transfer-encoding' in request.headers;
  if (!hasBody) return;

  const { bodyTimeoutMs = DEFAULT_BODY_TIMEOUT_MS } = request.routeOptions.config;
  const timer = setTimeout(() => {
    if (request.raw.complete) return;
    const error = new ORPCError('TIMEOUT', { message: `request body must arrive within ${bodyTimeoutMs} ms` });
    if (!reply.sent) reply.header('connection', 'close').send(error);
    // Destroying the request also ends a handler that is streaming it.
    finished(reply.raw, () => request.raw.destroy());
  }, bodyTimeoutMs).unref();

  // After an early response, only the socket reports a disconnection.
  const { socket } = request;
  function cancelTimer(): void {
    clearTimeout(timer);
    socket.off('close', cancelTimer);
  }
  request.raw.once('close', cancelTimer);
  socket.once('close', cancelTimer);
}
