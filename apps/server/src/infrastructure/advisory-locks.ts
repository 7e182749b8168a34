import { sql } from 'kysely';
import type { Database } from './database.ts';

/** Waits for the named lock, and holds it until the transaction ends. */
export async function acquireLock(transaction: Database, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}

export async function acquireSharedLock(transaction: Database, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${lockName}, 0))`.execute(transaction);
}
