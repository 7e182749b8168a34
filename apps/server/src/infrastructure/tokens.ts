import { subtle, type webcrypto } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@streetglow/core/clock';
import { decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { getCurrentDate, type ServerContext, type ServerSettings } from './context.ts';

export type TokenClaims = { userId: string; sessionId: string; refreshGeneration: number };

export const TOKEN_LIFETIMES_MS = { session: 15 * MINUTE_MS, refresh: 365 * DAY_MS };

type TokenKind = keyof typeof TOKEN_LIFETIMES_MS;
type PrivateClaims = { sub: string; sid: string; generation: number };

export function importTokenKey({ secret }: ServerSettings): Promise<webcrypto.CryptoKey> {
  return subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
}

export function signToken(context: ServerContext, kind: TokenKind, claims: TokenClaims): Promise<string> {
  return new SignJWT({ sub: claims.userId, sid: claims.sessionId, generation: claims.refreshGeneration })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(kind)
    .setExpirationTime(new Date(context.clock.getTimeMs() + TOKEN_LIFETIMES_MS[kind]))
    .sign(context.tokenKey);
}

/** For a token that `verifyToken` has accepted. */
export function readTokenExpiry(token: string): number {
  return (decodeJwt(token).exp ?? 0) * SECOND_MS;
}

/** Returns null for a token that is malformed, forged, expired or of another kind. */
export async function verifyToken(context: ServerContext, kind: TokenKind, token: string): Promise<TokenClaims | null> {
  try {
    const { payload } = await jwtVerify<PrivateClaims>(token, context.tokenKey, {
      algorithms: ['HS256'],
      audience: kind,
      currentDate: getCurrentDate(context),
    });
    return { userId: payload.sub, sessionId: payload.sid, refreshGeneration: payload.generation };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
