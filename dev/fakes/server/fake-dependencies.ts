import { randomBytes } from 'node:crypto';
import { systemClock } from '@streetglow/core/clock';
import type { ServerDependencies, ServerSettings } from '@streetglow/server/infrastructure/context';
import { createLogger } from '@streetglow/server/infrastructure/logger';
import { createFakeMailer, type FakeMailer } from './fake-mailer.ts';
import { createFakePushSender, type FakePushSender } from './fake-push-sender.ts';

export type FakeDependencies = ServerDependencies & { mailer: FakeMailer; pushSender: FakePushSender };

/** Dependencies that use a real database, and record mail and pushes instead of sending them. */
export function createFakeDependencies(
  databaseUrl: string,
  settings: Partial<ServerSettings> & { mediaDirectory: string },
): FakeDependencies {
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
  };
}
