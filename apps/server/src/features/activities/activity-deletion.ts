import type { Database } from '../../infrastructure/database.ts';
import { lockUser } from '../account/users.ts';
import { incrementChangeNumber } from './activity-queries.ts';

/** Leaves a tombstone even for an unknown id, because its upload may still be in flight. */
export async function deleteActivity(database: Database, userId: string, id: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    if (await isActivityDeleted(transaction, userId, id)) return;

    await transaction.deleteFrom('activities').where('id', '=', id).where('userId', '=', userId).execute();
    const changeNumber = await incrementChangeNumber(transaction, userId);
    await transaction.insertInto('deletedActivities').values({ userId, id, changeNumber }).execute();
  });
}

export async function isActivityDeleted(database: Database, userId: string, activityId: string): Promise<boolean> {
  const tombstone = await database
    .selectFrom('deletedActivities')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', activityId)
    .executeTakeFirst();
  return tombstone !== undefined;
}
