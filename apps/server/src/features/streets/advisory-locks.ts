import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';

/** Matching holds this lock shared. An import takes it before committing, so no match spans the change of streets. */
export const STREET_TILES_LOCK = 'street-tiles';

/** Waits for the named lock, and holds it until the transaction ends. */
export async function acquireLock(transaction: Database, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}

export async function acquireSharedLock(transaction: Database, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${lockName}, 0))`.execute(transaction);
}
