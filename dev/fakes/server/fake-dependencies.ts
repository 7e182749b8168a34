import { randomBytes } from 'node:crypto';
import { systemClock } from '@streetglow/core/clock';
import { createAppleClient } from '@streetglow/server/infrastructure/apple/apple-client';
import type { ServerDependencies, ServerSettings } from '@streetglow/server/infrastructure/context';
import { createLogger } from '@streetglow/server/infrastructure/logger';
import { createFakeAppleServer, type FakeAppleServer } from './fake-apple-server.ts';
import { createFakeMailer, type FakeMailer } from './fake-mailer.ts';
import { createFakePushSender, type FakePushSender } from './fake-push-sender.ts';

export type FakeDependencies = ServerDependencies & {
  mailer: FakeMailer;
  pushSender: FakePushSender;
  appleServer: FakeAppleServer;
};

/** Dependencies that use a real database and a local Apple server, and record mail and pushes instead of sending them. */
export function createFakeDependencies(
  databaseUrl: string,
  settings: Partial<ServerSettings> & { mediaDirectory: string },
): FakeDependencies {
  const appleServer = createFakeAppleServer();
  return {
    databaseUrl,
    settings: {
      secret: randomBytes(32).toString('hex'),
      contactEmail: 'support@streetglow.example',
      glowMinUsers: 3,
      isLiveShareEnabled: true,
      trustedProxies: [],
      maxRequestsPerMinute: 10_000_000,
      ...settings,
    },
    clock: systemClock,
    logger: createLogger('error'),
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
    appleServer,
    appleClient: createAppleClient(appleServer.settings, systemClock, appleServer.transport),
  };
}
