import { ORPCError } from '@orpc/server';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from './context.ts';
import type { Database } from './database.ts';
import { consumePoint } from './rate-limit.ts';
import { checkSessionsExist } from './session-lookup.ts';
import { readTokenExpiry, verifyToken } from './tokens.ts';

export type Session = { userId: string; sessionId: string };

export function authenticateRequest(context: ServerContext, request: FastifyRequest): Promise<Session> {
  return authenticateToken(context, readBearerToken(request));
}

export function readBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

/** Checks the signature and the expiry, but not revocation. */
export async function verifySessionToken(context: ServerContext, sessionToken: string): Promise<Session> {
  const knownClaims = context.verifiedSessionTokens.get(sessionToken);
  if (knownClaims && context.clock.getTimeMs() < knownClaims.expiresAt) return knownClaims;

  const claims = await verifyToken(context, 'session', sessionToken);
  if (!claims) throw new ORPCError('UNAUTHORIZED', { message: 'session token is missing, invalid or expired' });
  context.verifiedSessionTokens.set(sessionToken, { ...claims, expiresAt: readTokenExpiry(sessionToken) });
  return claims;
}

/** Throws UNAUTHORIZED unless the token's session exists. Sign-out, suspension and account deletion delete sessions. */
export async function authenticateToken(context: ServerContext, sessionToken: string): Promise<Session> {
  const { userId, sessionId } = await verifySessionToken(context, sessionToken);
  await consumePoint(context.requestLimiter, userId);
  const hasSession = await context.sessionLoader.load(sessionId);
  if (!hasSession) throw createRevokedSessionError();
  return { userId, sessionId };
}

export async function assertSessionExists(database: Database, sessionId: string): Promise<void> {
  const [hasSession] = await checkSessionsExist(database, [sessionId]);
  if (!hasSession) throw createRevokedSessionError();
}

function createRevokedSessionError(): Error {
  return new ORPCError('UNAUTHORIZED', { message: 'session was revoked' });
}
