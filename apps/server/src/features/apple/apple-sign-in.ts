import { ORPCError } from '@orpc/server';
import type { AppleSignInRequest } from '@streetglow/api/contracts/apple';
import type { SignInResult } from '@streetglow/api/contracts/auth';
import type { ServerContext } from '../../infrastructure/context.ts';
import { signInUser } from '../auth/sessions.ts';
import type { AppleClient } from '../../infrastructure/apple/apple-client.ts';
import { findOrCreateAppleUser } from './apple-users.ts';
import { encryptAuthorization } from './authorization-encryption.ts';
import { consumeNonce, createNonce } from './nonces.ts';

/** A server without Apple settings refuses here, before the app opens Apple's sheet. */
export async function startAppleSignIn(context: ServerContext, ipAddress: string): Promise<{ nonce: string }> {
  assertAppleConfigured(context.appleClient);
  return { nonce: await createNonce(context, ipAddress) };
}

export async function signInWithApple(context: ServerContext, request: AppleSignInRequest): Promise<SignInResult> {
  const { appleClient, logger, settings } = context;
  assertAppleConfigured(appleClient);

  function throwServiceUnavailable(error: unknown): never {
    logger.warn({ err: error }, 'a request to Apple failed');
    throw new ORPCError('SERVICE_UNAVAILABLE', { message: 'a request to Apple failed' });
  }

  const identity = await appleClient.verifyIdentityToken(request.identityToken).catch(throwServiceUnavailable);
  if (!identity) throw new ORPCError('UNAUTHORIZED', { message: 'identityToken is invalid or expired' });

  const isNonceValid = await consumeNonce(context, identity.nonce);
  if (!isNonceValid) throw new ORPCError('UNAUTHORIZED', { message: 'nonce is unknown, used or expired' });

  const authorization = await appleClient
    .exchangeAuthorizationCode(request.authorizationCode)
    .catch(throwServiceUnavailable);
  if (authorization?.subject !== identity.subject) {
    throw new ORPCError('UNAUTHORIZED', { message: 'authorizationCode is invalid or belongs to another user' });
  }

  const encryptedRefreshToken = await encryptAuthorization(settings, authorization);
  const userId = await findOrCreateAppleUser(context, identity, { encryptedRefreshToken, fullName: request.fullName });
  return signInUser(context, userId);
}

function assertAppleConfigured(appleClient: AppleClient | null): asserts appleClient is AppleClient {
  if (!appleClient) throw new ORPCError('NOT_IMPLEMENTED', { message: 'Sign in with Apple is not configured' });
}
