import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiClient } from '@streetglow/api/client';
import { createTemporaryDatabase, dropDatabase } from '@streetglow/dev/database.ts';
import { createFakeClock } from '@streetglow/dev/fakes/fake-clock.ts';
import { createFakeDependencies } from '@streetglow/dev/fakes/server/fake-dependencies.ts';
import { afterAll, inject } from 'vitest';
import { createServer } from '../src/create-server.ts';
import type { ServerDependencies, ServerSettings } from '../src/infrastructure/context.ts';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

type TestServerOverrides = Partial<Omit<ServerDependencies, 'settings'>> & { settings?: Partial<ServerSettings> };

/**
 * Starts a server on a loopback port with a fake clock and, unless `databaseUrl` is given, a database of its own.
 * Call it at the top level of a test file or a `describe`. Jobs run only on `runDueJobs()`.
 */
export async function startTestServer({ settings, ...overrides }: TestServerOverrides = {}) {
  const databaseUrl = overrides.databaseUrl ?? (await createTemporaryDatabase(inject('templateDatabaseUrl')));
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'streetglow-media-'));
  const fakes = { ...createFakeDependencies(databaseUrl, { mediaDirectory, ...settings }), clock: createFakeClock() };
  const server = await createServer({ ...fakes, ...overrides });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });

  afterAll(async () => {
    await server.close();
    await rm(mediaDirectory, { recursive: true });
    if (!overrides.databaseUrl) await dropDatabase(databaseUrl);
  });

  const { clock, mailer, pushSender } = fakes;
  const { database } = server.context;
  return { ...server, url, database, clock, mailer, pushSender, signedOutApi: createApiClient(url, fetch) };
}

/** Starts another instance that shares the database, secret, media and clock of `server`. */
export async function startSecondInstance(server: TestServer): Promise<TestServer> {
  const { databaseUrl, settings } = server.context;
  return { ...(await startTestServer({ databaseUrl, settings, clock: server.clock })), clock: server.clock };
}
