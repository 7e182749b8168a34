import { ORPCError } from '@orpc/server';
import { MAX_PRIVACY_ZONE_COUNT, type Settings } from '@streetglow/api/contracts/account';
import type { PrivacyZone } from '@streetglow/core/privacy';
import type { Database } from '../../infrastructure/database.ts';
import { scheduleRetrim } from '../activities/retrim-job.ts';
import { hidePostsInZones } from '../posts/hidden-posts.ts';
import { listPrivacyZones } from './account-queries.ts';
import { lockUser } from './users.ts';

export async function updateSettings(
  database: Database,
  userId: string,
  { settings, editedAt }: { settings: Partial<Settings>; editedAt: number },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    for (const [settingName, value] of Object.entries(settings)) {
      const isLatestEdit = await recordEdit(transaction, userId, settingName, editedAt);
      if (!isLatestEdit) continue;
      await transaction
        .updateTable('users')
        .set({ [settingName]: value })
        .where('id', '=', userId)
        .execute();
    }
    if (settings.hideEnds || settings.endTrimMeters) await scheduleRetrim(transaction, userId);
  });
}

export async function savePrivacyZone(
  database: Database,
  userId: string,
  { editedAt, ...zone }: PrivacyZone & { editedAt: number },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const isLatestEdit = await recordEdit(transaction, userId, zone.id, editedAt);
    if (!isLatestEdit) return;

    const otherZones = (await listPrivacyZones(transaction, userId)).filter(({ id }) => id !== zone.id);
    if (otherZones.length >= MAX_PRIVACY_ZONE_COUNT) {
      throw new ORPCError('BAD_REQUEST', { message: `a user has at most ${MAX_PRIVACY_ZONE_COUNT} privacy zones` });
    }
    await transaction
      .insertInto('privacyZones')
      .values({ ...zone, userId })
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(zone))
      .execute();
    await hidePostsInZones(transaction, userId);
    await scheduleRetrim(transaction, userId);
  });
}

/** Existing traces keep their cuts: removing a zone reveals nothing old. */
export async function deletePrivacyZone(
  database: Database,
  userId: string,
  { id, editedAt }: { id: string; editedAt: number },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const isLatestEdit = await recordEdit(transaction, userId, id, editedAt);
    if (!isLatestEdit) return;
    await transaction.deleteFrom('privacyZones').where('userId', '=', userId).where('id', '=', id).execute();
  });
}

/** Returns false, and records nothing, when an edit of `editKey` at or after `editedAt` was already applied. */
async function recordEdit(transaction: Database, userId: string, editKey: string, editedAt: number): Promise<boolean> {
  const editDate = new Date(editedAt);
  const recordedEdit = await transaction
    .insertInto('accountEdits')
    .values({ userId, editKey, editedAt: editDate })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'editKey'])
        .doUpdateSet({ editedAt: editDate })
        .where('accountEdits.editedAt', '<', editDate),
    )
    .returning('editKey')
    .executeTakeFirst();
  return recordedEdit !== undefined;
}
