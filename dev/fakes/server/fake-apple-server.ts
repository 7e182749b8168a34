import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formBodyPlugin from '@fastify/formbody';
import type { AppleSignInRequest } from '@streetglow/api/contracts/apple';
import { MINUTE_MS } from '@streetglow/core/clock';
import type { AppleSettings, AppleTransport } from '@streetglow/server/infrastructure/apple/apple-client';
import { fastify, type FastifyInstance } from 'fastify';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type GenerateKeyPairResult, type JWTPayload } from 'jose';

type AuthorizationRequest = {
  subject: string;
  nonce: string;
  fullName?: string;
  /** Adds claims to the identity token, or replaces them. */
  claims?: JWTPayload;
};

/** The key, token and revocation endpoints of the Sign in with Apple REST API, as its documentation describes them. */
export type FakeAppleServer = {
  app: FastifyInstance;
  /** The only developer account that this server accepts. */
  settings: AppleSettings;
  /** Reaches `app` in process, without a socket. */
  transport: AppleTransport;
  /** Does what Apple's sheet does on a phone. The name is returned on the first authorization only. */
  authorizeUser(request: AuthorizationRequest): Promise<AppleSignInRequest>;
  isAuthorized(subject: string): boolean;
  /** While unavailable, every endpoint answers 503. */
  setAvailable(isAvailable: boolean): void;
};

type FormRoute = { Body: Record<string, string | undefined> };

const ISSUER = 'https://appleid.apple.com';
const SIGNING_KEY_ID = 'FAKEAPPLE1';
const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const IDENTITY_TOKEN_LIFETIME_SECONDS = 600;

/** Generating an RSA key is slow, so it happens on first use and once per process. */
let signingKeyPair: Promise<GenerateKeyPairResult> | undefined;

function getSigningKeyPair(): Promise<GenerateKeyPairResult> {
  signingKeyPair ??= generateKeyPair('RS256');
  return signingKeyPair;
}

async function signIdentityToken(claims: JWTPayload): Promise<string> {
  const { privateKey } = await getSigningKeyPair();
  const nowSeconds = Math.floor(Date.now() / 1000);
  return new SignJWT({ iss: ISSUER, iat: nowSeconds, exp: nowSeconds + IDENTITY_TOKEN_LIFETIME_SECONDS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
    .sign(privateKey);
}

async function injectRequest(app: FastifyInstance, request: Request): Promise<Response> {
  const response = await app.inject({
    method: request.method === 'POST' ? 'POST' : 'GET',
    url: request.url,
    headers: Object.fromEntries(request.headers),
    body: await request.text(),
  });
  return new Response(response.body, { status: response.statusCode });
}

export function createFakeAppleServer(): FakeAppleServer {
  const clientKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const settings: AppleSettings = {
    privateKey: clientKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    keyId: 'FAKEKEY123',
    teamId: 'FAKETEAM12',
    bundleId: 'example.streetglow',
  };
  const authorizedSubjects = new Set<string>();
  const grantByCode = new Map<string, { subject: string; expiresAt: number }>();
  const subjectByRefreshToken = new Map<string, string>();
  let isAvailable = true;

  async function isClientValid({ client_id, client_secret = '' }: FormRoute['Body']): Promise<boolean> {
    const clientSecret = await jwtVerify(client_secret, clientKeyPair.publicKey, {
      algorithms: ['ES256'],
      issuer: settings.teamId,
      subject: settings.bundleId,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    return client_id === settings.bundleId && clientSecret?.protectedHeader.kid === settings.keyId;
  }

  function listRefreshTokens(subject: string): string[] {
    return [...subjectByRefreshToken.keys()].filter((token) => subjectByRefreshToken.get(token) === subject);
  }

  const app = fastify();
  app.removeAllContentTypeParsers();
  app.register(formBodyPlugin);
  app.addHook('onRequest', async (_request, reply) => {
    if (!isAvailable) return reply.status(503).send('Service Unavailable');
  });

  app.get('/auth/keys', async () => {
    const { publicKey } = await getSigningKeyPair();
    return { keys: [{ ...(await exportJWK(publicKey)), kid: SIGNING_KEY_ID, use: 'sig', alg: 'RS256' }] };
  });

  app.post<FormRoute>('/auth/token', async ({ body }, reply) => {
    if (!(await isClientValid(body))) return reply.status(400).send({ error: 'invalid_client' });
    if (body.grant_type !== 'authorization_code') return reply.status(400).send({ error: 'unsupported_grant_type' });
    if (!body.code) return reply.status(400).send({ error: 'invalid_request' });

    const grant = grantByCode.get(body.code);
    grantByCode.delete(body.code);
    if (!grant || grant.expiresAt <= Date.now()) return reply.status(400).send({ error: 'invalid_grant' });

    const refreshToken = randomUUID();
    subjectByRefreshToken.set(refreshToken, grant.subject);
    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await signIdentityToken({ sub: grant.subject, aud: settings.bundleId }),
    };
  });

  app.post<FormRoute>('/auth/revoke', async ({ body }, reply) => {
    if (!(await isClientValid(body))) return reply.status(400).send({ error: 'invalid_client' });
    if (!body.token) return reply.status(400).send({ error: 'invalid_request' });

    const subject = subjectByRefreshToken.get(body.token);
    if (subject) {
      authorizedSubjects.delete(subject);
      for (const token of listRefreshTokens(subject)) subjectByRefreshToken.delete(token);
    }
    return reply.send();
  });

  return {
    app,
    settings,
    transport: { baseUrl: 'http://localhost', sendRequest: (url, init) => injectRequest(app, new Request(url, init)) },
    async authorizeUser({ subject, nonce, fullName = null, claims }) {
      const isFirstAuthorization = !authorizedSubjects.has(subject);
      const authorizationCode = randomUUID();
      authorizedSubjects.add(subject);
      grantByCode.set(authorizationCode, { subject, expiresAt: Date.now() + CODE_LIFETIME_MS });
      return {
        identityToken: await signIdentityToken({ sub: subject, aud: settings.bundleId, nonce, ...claims }),
        authorizationCode,
        fullName: isFirstAuthorization ? fullName : null,
      };
    },
    isAuthorized: (subject) => authorizedSubjects.has(subject),
    setAvailable(newIsAvailable) {
      isAvailable = newIsAvailable;
    },
  };
}
