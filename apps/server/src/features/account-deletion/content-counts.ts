import type { ContentCounts } from '@streetglow/api/contracts/account-deletion';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';

export function countUserContent(database: Database, userId: string): Promise<ContentCounts> {
  return database
    .selectNoFrom([
      sql<number>`(select count(*)::integer from activities where user_id = ${userId})`.as('activityCount'),
      sql<number>`(select count(*)::integer from posts where author_id = ${userId})`.as('postCount'),
    ])
    .executeTakeFirstOrThrow();
}
