import type { webcrypto } from 'node:crypto';
import type { Clock } from '@streetglow/core/clock';
import type { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { RateLimiterMemory } from 'rate-limiter-flexible';
import type { AppleClient } from './apple/apple-client.ts';
import type { Database } from './database.ts';
import type { EventBus } from './event-bus.ts';
import type { Mailer } from './mailer.ts';
import type { PushSender } from './push/push-sender.ts';
import type { SessionLoader } from './session-lookup.ts';

export type ServerSettings = {
  /** Signs tokens and keys the stored hashes. Every instance needs the same value. */
  secret: string;
  /** Holds photos and pending imports. Every instance needs the same volume. */
  mediaDirectory: string;
  /** The operator's address, shown on the legal pages. */
  contactEmail: string;
  glowMinUsers: number;
  isLiveShareEnabled: boolean;
  /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** The limit per user, or per IP address before sign-in. */
  maxRequestsPerMinute: number;
};

/** What an entry point supplies. */
export type ServerDependencies = {
  databaseUrl: string;
  settings: ServerSettings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  /** Null turns Sign in with Apple off. */
  appleClient: AppleClient | null;
};

/** What request handlers, jobs and commands receive. */
export type ServerContext = ServerDependencies & {
  pool: Pool;
  database: Database;
  eventBus: EventBus;
  tokenKey: webcrypto.CryptoKey;
  /** The claims of recent session tokens, by token. Checking a signature costs more than serving cached glow. */
  verifiedSessionTokens: LRUCache<string, { userId: string; sessionId: string; expiresAt: number }>;
  sessionLoader: SessionLoader;
  /** Enforces `maxRequestsPerMinute` in this instance's memory, so that a flood never reaches the database. */
  requestLimiter: RateLimiterMemory;
};

export function getCurrentDate({ clock }: { clock: Clock }): Date {
  return new Date(clock.getTimeMs());
}
