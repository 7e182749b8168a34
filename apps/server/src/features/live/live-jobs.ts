import { LIVE_LOCATION_LIFETIME_MS } from '@streetglow/api/contracts/live';
import { DAY_MS } from '@streetglow/core/clock';
import type { Job } from '../../infrastructure/jobs.ts';
import { publishLiveShareEnd } from './live-shares.ts';

/** Far longer than an activity plus the delay of any request. */
const SHARE_RETENTION_MS = 7 * DAY_MS;

/** Readers already ignore an expired location. This deletes its row and tells the open sockets. */
export const expireLiveLocationsJob: Job = {
  name: 'expireLiveLocations',
  cronSchedule: '* * * * *',
  priority: -1,
  async run({ database, clock }) {
    await database.transaction().execute(async (transaction) => {
      const expiredLocations = await transaction
        .deleteFrom('liveLocations')
        .where('updatedAt', '<=', new Date(clock.getTimeMs() - LIVE_LOCATION_LIFETIME_MS))
        .returning('userId')
        .execute();
      for (const { userId } of expiredLocations) await publishLiveShareEnd(transaction, userId);
    });
    await database
      .deleteFrom('liveShares')
      .where('createdAt', '<', new Date(clock.getTimeMs() - SHARE_RETENTION_MS))
      .execute();
  },
};
