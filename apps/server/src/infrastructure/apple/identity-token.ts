import { emailSchema } from '@streetglow/api/contracts/auth';
import { type } from '@streetglow/api/schema';
import type { Clock } from '@streetglow/core/clock';
import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export type AppleIdentity = { subject: string; nonce: string; verifiedEmail: string | null };

type VerificationOptions = { keySet: JWTVerifyGetKey; bundleId: string; clock: Clock };

/** These mean that the key set could not be downloaded, which says nothing about the token. */
const KEY_DOWNLOAD_ERROR_CODES = new Set([errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code]);

/** Returns null for an invalid token, and throws when Apple's keys are unavailable. */
export async function verifyIdentityToken(
  identityToken: string,
  { keySet, bundleId, clock }: VerificationOptions,
): Promise<AppleIdentity | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; nonce: string }>(identityToken, keySet, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: bundleId,
      requiredClaims: ['sub', 'nonce', 'exp'],
      currentDate: new Date(clock.getTimeMs()),
    });
    return { subject: payload.sub, nonce: payload.nonce, verifiedEmail: readVerifiedEmail(payload) };
  } catch (error) {
    if (error instanceof errors.JOSEError && !KEY_DOWNLOAD_ERROR_CODES.has(error.code)) return null;
    throw error;
  }
}

function readVerifiedEmail(claims: JWTPayload): string | null {
  // Apple sends this claim as a boolean or as a string.
  if (claims.email_verified !== true && claims.email_verified !== 'true') return null;
  const email = emailSchema(claims.email);
  return email instanceof type.errors ? null : email;
}
