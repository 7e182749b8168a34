import { EventEmitter } from 'node:events';
import { sql, type RawBuilder } from 'kysely';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { createConnectionOptions, type Database } from './database.ts';

/** Names a kind of event. `payloadType` is never set: it only carries the payload's type. */
export type EventTopic<Payload> = { name: string; payloadType?: Payload };

/** Delivers events to every server instance through LISTEN/NOTIFY. */
export type EventBus = {
  subscribe<Payload>(topic: EventTopic<Payload>, listener: (payload: Payload) => void | Promise<void>): void;
  close(): Promise<void>;
};

/** Emitted locally when the listening connection is restored. Events published in between are lost. */
export const eventBusReconnectedTopic: EventTopic<undefined> = { name: 'eventBusReconnected' };

const CHANNEL_NAME = 'streetglow_events';
const RECONNECT_DELAY_MS = 500;

/** Inside a transaction, the event is sent only when that commits. NOTIFY limits a payload to 8,000 bytes. */
export async function publishEvent<Payload>(
  database: Database,
  topic: EventTopic<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select ${buildNotifyCall(topic, payload)}`.execute(database);
}

/** Publishes an event from within another statement, which saves the round trip of `publishEvent`. */
export function buildNotifyCall<Payload>(topic: EventTopic<Payload>, payload: Payload): RawBuilder<unknown> {
  return sql`pg_notify(${CHANNEL_NAME}, ${JSON.stringify({ topicName: topic.name, payload })})`;
}

export async function connectEventBus(databaseUrl: string, logger: Logger): Promise<EventBus> {
  const emitter = new EventEmitter();
  const pendingListenerCalls = new Set<Promise<void>>();
  let client: Client;
  let isClosed = false;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function connectClient(): Promise<void> {
    client = new Client(createConnectionOptions(databaseUrl));
    client.on('error', (error) => logger.warn({ err: error }, 'event bus connection lost'));
    // A failed connection attempt also emits `end`.
    client.once('end', scheduleReconnect);
    client.on('notification', (notification) => {
      const event: { topicName: string; payload: unknown } = JSON.parse(notification.payload ?? '');
      emitter.emit(event.topicName, event.payload);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL_NAME}`);
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      connectClient().then(
        () => emitter.emit(eventBusReconnectedTopic.name),
        (error: unknown) => logger.warn({ err: error }, 'event bus reconnection failed'),
      );
    }, RECONNECT_DELAY_MS).unref();
  }

  await connectClient();
  return {
    subscribe(topic, listener) {
      emitter.on(topic.name, (payload) => {
        const call = Promise.try(listener, payload)
          .catch((error: unknown) => logger.error({ err: error, topicName: topic.name }, 'event listener failed'))
          .finally(() => pendingListenerCalls.delete(call));
        pendingListenerCalls.add(call);
      });
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
      await Promise.all(pendingListenerCalls);
    },
  };
}
