import { type } from '@streetglow/api/schema';
import { MINUTE_MS, SECOND_MS, type Clock } from '@streetglow/core/clock';
import { createRemoteJWKSet, customFetch, decodeJwt, SignJWT } from 'jose';
import { parsePrivateKey } from '../private-key.ts';
import { APPLE_ISSUER, verifyIdentityToken, type AppleIdentity } from './identity-token.ts';

export type AppleSettings = {
  /** The PEM text of a .p8 key that is enabled for Sign in with Apple. */
  privateKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
};

export type AppleAuthorization = { subject: string; refreshToken: string };

/** Each method rejects when Apple is unreachable or refuses the settings. */
export type AppleClient = {
  /** Resolves to null for a token that is malformed, forged, expired or issued for another app. */
  verifyIdentityToken(identityToken: string): Promise<AppleIdentity | null>;
  /** Resolves to null for a code that is unknown, used or expired. */
  exchangeAuthorizationCode(code: string): Promise<AppleAuthorization | null>;
  /** Also succeeds for a token that is already invalid. */
  revokeRefreshToken(refreshToken: string): Promise<void>;
};

export type AppleTransport = { baseUrl: string; sendRequest: (url: string, init: RequestInit) => Promise<Response> };

/** A sign-in makes up to two requests, and the app's own timeout is 10 s. */
const REQUEST_TIMEOUT_MS = 4 * SECOND_MS;
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;
const INVALID_KEY_MESSAGE = 'The Sign in with Apple key must be the PEM text of the .p8 file that Apple issued.';

const tokenResponseSchema = type({ refresh_token: 'string', id_token: 'string' });
const errorResponseSchema = type('string.json.parse').to({ error: 'string' });

export function createAppleClient(
  settings: AppleSettings,
  clock: Clock,
  { baseUrl, sendRequest }: AppleTransport = { baseUrl: APPLE_ISSUER, sendRequest: fetch },
): AppleClient {
  const privateKey = parsePrivateKey(settings.privateKey, 'P-256', INVALID_KEY_MESSAGE);
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
    [customFetch]: sendRequest,
  });

  function signClientSecret(): Promise<string> {
    return new SignJWT({ iss: settings.teamId, sub: settings.bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
      .setIssuedAt(new Date(clock.getTimeMs()))
      .setExpirationTime(new Date(clock.getTimeMs() + CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
  }

  async function sendFormRequest(path: string, fields: Record<string, string>): Promise<Response> {
    return sendRequest(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: settings.bundleId, client_secret: await signClientSecret(), ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    verifyIdentityToken: (identityToken) =>
      verifyIdentityToken(identityToken, { keySet, bundleId: settings.bundleId, clock }),

    async exchangeAuthorizationCode(code) {
      const response = await sendFormRequest('/auth/token', { grant_type: 'authorization_code', code });
      const errorCode = await readErrorCode(response);
      if (errorCode === 'invalid_grant') return null;
      if (errorCode) throw new Error(`Apple's /auth/token failed with ${errorCode}`);

      const tokens = tokenResponseSchema.assert(await response.json());
      // This token came directly from Apple over TLS, so its signature needs no check.
      return { subject: decodeJwt<{ sub: string }>(tokens.id_token).sub, refreshToken: tokens.refresh_token };
    },

    async revokeRefreshToken(refreshToken) {
      const response = await sendFormRequest('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
      const errorCode = await readErrorCode(response);
      if (errorCode) throw new Error(`Apple's /auth/revoke failed with ${errorCode}`);
    },
  };
}

/** Returns null for a successful response, and otherwise the OAuth error code or the HTTP status. */
async function readErrorCode(response: Response): Promise<string | null> {
  if (response.ok) return null;
  const body = errorResponseSchema(await response.text());
  return body instanceof type.errors ? `status ${response.status}` : body.error;
}
