import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import { canSeeThread, filterViewers, isFriend } from '../access/access-rules.ts';

/** Returns those of `userIds` who may listen to `channel` now. It runs at each join, and each delivery to a thread. */
export async function filterChannelAudience(database: Database, channel: string, userIds: string[]): Promise<string[]> {
  const [channelKind, resourceId = ''] = channel.split(':');
  switch (channelKind) {
    case 'presence':
      // Every user has this channel. Each of its events goes to the subject's friends only.
      return userIds;
    case 'live':
      return filterViewers(database, userIds, (viewerId) => isFriend(viewerId, resourceId));
    case 'thread':
      return filterViewers(
        database,
        userIds,
        (viewerId) =>
          sql`exists (select from threads where id = ${resourceId} and state = 'accepted' and ${canSeeThread(viewerId)})`,
      );
    default:
      return [];
  }
}
