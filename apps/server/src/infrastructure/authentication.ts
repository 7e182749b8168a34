import { ORPCError } from '@orpc/server';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from './context.ts';
import type { Database } from './database.ts';
import { consumePoint } from './rate-limit.ts';
import { verifyToken } from './tokens.ts';

export type Session = { userId: string; sessionId: string };

export function authenticateRequest(context: ServerContext, request: FastifyRequest): Promise<Session> {
  return authenticateToken(context, readBearerToken(request));
}

export function readBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

/** Checks the signature and the expiry, but not revocation. */
export async function verifySessionToken(context: ServerContext, sessionToken: string): Promise<Session> {
  const claims = await verifyToken(context, 'session', sessionToken);
  if (!claims) throw new ORPCError('UNAUTHORIZED', { message: 'session token is missing, invalid or expired' });
  return claims;
}

/** Throws UNAUTHORIZED unless the token's session exists. Sign-out, suspension and account deletion delete sessions. */
export async function authenticateToken(context: ServerContext, sessionToken: string): Promise<Session> {
  const { userId, sessionId } = await verifySessionToken(context, sessionToken);
  await consumePoint(context.requestLimiter, userId);
  await assertSessionExists(context.database, sessionId);
  return { userId, sessionId };
}

export async function assertSessionExists(database: Database, sessionId: string): Promise<void> {
  const session = await database.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst();
  if (!session) throw new ORPCError('UNAUTHORIZED', { message: 'session was revoked' });
}
