import { randomUUID } from 'node:crypto';
import { systemClock } from '@streetglow/core/clock';
import { createFakeAppleServer, type FakeAppleServer } from '@streetglow/dev/fakes/server/fake-apple-server.ts';
import { createAppleClient } from '../src/infrastructure/apple/apple-client.ts';
import { startTestServer, type TestServer } from './test-server.ts';

export type AppleTestServer = TestServer & { appleServer: FakeAppleServer };

type AuthorizationOverrides = Partial<Parameters<FakeAppleServer['authorizeUser']>[0]>;

/** Starts a test server, and exposes the local Apple server that it uses. */
export async function startAppleTestServer(): Promise<AppleTestServer> {
  const appleServer = createFakeAppleServer();
  const appleClient = createAppleClient(appleServer.settings, systemClock, appleServer.transport);
  return { ...(await startTestServer({ appleClient })), appleServer };
}

/** Returns what the app receives from Apple's sheet, for a new nonce and by default a new subject. */
export async function createAppleCredential(server: AppleTestServer, overrides: AuthorizationOverrides = {}) {
  const { nonce } = await server.signedOutApi.apple.createNonce();
  return server.appleServer.authorizeUser({ subject: randomUUID(), nonce, ...overrides });
}

export async function signInAppleUser(server: AppleTestServer, overrides: AuthorizationOverrides = {}) {
  return server.signedOutApi.apple.signIn(await createAppleCredential(server, overrides));
}
