import { implement } from '@orpc/server';
import { contract } from '@streetglow/api/contract';
import type { FastifyRequest } from 'fastify';
import { authenticateRequest } from './authentication.ts';
import type { ServerContext } from './context.ts';
import { consumePoint } from './rate-limit.ts';

export type RequestContext = ServerContext & { request: FastifyRequest };

export const contractImplementer = implement(contract).$context<RequestContext>();

export const publicProcedures = contractImplementer.use(async ({ context, next }) => {
  await consumePoint(context.requestLimiter, context.request.ip);
  return next();
});

/** Adds `userId` and `sessionId` to the handler's context. */
export const authenticatedProcedures = contractImplementer.use(async ({ context, next }) =>
  next({ context: await authenticateRequest(context, context.request) }),
);
