import { sendActivity } from '@streetglow/api/send-activity';
import { expect, it, vi } from 'vitest';
import { lockTable, POLL_OPTIONS, terminateConnections } from '../../test/database-faults.ts';
import { buildTestActivity } from '../../test/test-activities.ts';
import { startTestServer } from '../../test/test-server.ts';
import { createTestUser } from '../../test/test-users.ts';
import { eventBusReconnectedTopic, publishEvent, type EventTopic } from './event-bus.ts';
import { createLogger } from './logger.ts';

const server = await startTestServer({ logger: createLogger('silent') });

/** Terminates the connections while the last request of an upload is inside its transaction. */
async function interruptUpload() {
  const { api } = await createTestUser(server);
  const { upload, points } = buildTestActivity();
  const tableLock = await lockTable(server, 'public_traces');
  const uploadError = sendActivity(api, upload, points).catch((error: unknown) => error);
  await tableLock.waitForBlockedWriter();
  await reconnectDatabase();
  return { api, upload, points, error: await uploadError };
}

async function reconnectDatabase() {
  const reconnection = Promise.withResolvers<undefined>();
  server.context.eventBus.subscribe(eventBusReconnectedTopic, reconnection.resolve);
  await terminateConnections(server);
  await reconnection.promise;
}

it('turns the JIT compiler off', async () => {
  const { rows } = await server.context.pool.query('show jit');

  expect(rows).toEqual([{ jit: 'off' }]);
});

it('answers a request that loses its connection with an error that the app retries', async () => {
  const { error } = await interruptUpload();

  expect(error).toMatchObject({ code: 'INTERNAL_SERVER_ERROR' });
});

it('accepts the retry of a request that lost its connection', async () => {
  const { api, upload, points } = await interruptUpload();

  expect(await sendActivity(api, upload, points)).toMatchObject({ id: upload.id, statistics: { verified: true } });
});

it('frees the pool slot of a connection that was lost inside a transaction', async () => {
  await interruptUpload();

  const { pool } = server.context;
  await expect.poll(() => pool.totalCount - pool.idleCount, POLL_OPTIONS).toBe(0);
});

it('delivers events after a reconnection', async () => {
  const topic: EventTopic<string> = { name: 'test' };
  const listener = vi.fn();
  server.context.eventBus.subscribe(topic, listener);
  await reconnectDatabase();

  await publishEvent(server.database, topic, 'payload');

  await expect.poll(() => listener.mock.calls, POLL_OPTIONS).toEqual([['payload']]);
});
