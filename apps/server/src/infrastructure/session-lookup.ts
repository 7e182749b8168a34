import { setImmediate } from 'node:timers';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database } from './database.ts';

/** Tells whether the session with an id exists. */
export type SessionLoader = DataLoader<string, boolean>;

export async function checkSessionsExist(database: Database, sessionIds: readonly string[]): Promise<boolean[]> {
  const sessions = await database
    .selectFrom('sessions')
    .select('id')
    .where(sql<boolean>`id = any(${sessionIds})`)
    .execute();
  const existingIds = new Set(sessions.map(({ id }) => id));
  return sessionIds.map((id) => existingIds.has(id));
}

/** The requests of one event loop iteration share a query. Nothing is cached, so a revocation applies at once. */
export function createSessionLoader(database: Database): SessionLoader {
  return new DataLoader((sessionIds) => checkSessionsExist(database, sessionIds), {
    cache: false,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });
}
