import { implement } from '@orpc/server';
import { contract } from '@streetglow/api/contract';
import type { FastifyRequest } from 'fastify';
import { authenticateRequest } from './authentication.ts';
import { getClientAddress } from './client-address.ts';
import type { ServerContext } from './context.ts';
import { consumePoint, consumeRateLimit, type RateLimit } from './rate-limit.ts';

export type RequestContext = ServerContext & { request: FastifyRequest };

/** Bounds storage: deleting an activity, post, zone or live share leaves a tombstone, even for an unknown id. */
const DELETION_RATE_LIMIT: RateLimit = { name: 'deletions', maxCount: 10_000, windowSeconds: 86_400 };

export const contractImplementer = implement(contract).$context<RequestContext>();

export const publicProcedures = contractImplementer.use(async ({ context, next }) => {
  await consumePoint(context.requestLimiter, getClientAddress(context.request));
  return next();
});

/** Adds `userId` and `sessionId` to the handler's context. */
export const authenticatedProcedures = contractImplementer.use(async ({ context, next }) => {
  const session = await authenticateRequest(context, context.request);
  if (context.request.method === 'DELETE') await consumeRateLimit(context, DELETION_RATE_LIMIT, session.userId);
  return next({ context: session });
});
