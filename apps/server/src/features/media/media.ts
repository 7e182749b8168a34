import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { ORPCError } from '@orpc/server';
import type { MediaSize } from '@streetglow/api/contracts/media';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { canSeeMedia } from '../access/access-rules.ts';
import { lockUser } from '../account/users.ts';
import { getMediaFilePath, writeMediaFiles } from './media-files.ts';
import { encodePhoto } from './photo-encoding.ts';

const MAX_PHOTO_COUNT = 10_000;

/** Re-encodes and stores a photo, and returns its key. */
export async function storePhoto(context: ServerContext, uploaderId: string, bytes: Buffer): Promise<string> {
  const { database, settings } = context;
  await assertPhotoQuota(database, uploaderId);
  const photo = await encodePhoto(bytes);
  const key = randomUUID();

  // No file outlives its row: the row is committed first, and the lock delays an account deletion until the files exist.
  await database
    .insertInto('media')
    .values({ key, uploaderId, createdAt: getCurrentDate(context) })
    .execute();
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, uploaderId);
    await writeMediaFiles(settings, key, photo);
  });
  return key;
}

async function assertPhotoQuota(database: Database, uploaderId: string): Promise<void> {
  const { photoCount } = await database
    .selectFrom('media')
    .select(({ fn }) => fn.countAll().as('photoCount'))
    .where('uploaderId', '=', uploaderId)
    .executeTakeFirstOrThrow();
  if (Number(photoCount) >= MAX_PHOTO_COUNT) {
    throw new ORPCError('FORBIDDEN', { message: `a user has at most ${MAX_PHOTO_COUNT} photos` });
  }
}

export async function readPhoto(
  { database, settings }: ServerContext,
  viewerId: string,
  { key, size }: { key: string; size: MediaSize },
): Promise<Buffer> {
  await database
    .selectFrom('media')
    .select('key')
    .where('key', '=', key)
    .where(canSeeMedia(viewerId))
    .executeTakeFirstOrThrow(() => createMediaNotFoundError(key));
  return readFile(getMediaFilePath(settings, key, size));
}

/** Also removes the photo from its post or avatar. */
export async function deleteMedia(database: Database, uploaderId: string, key: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, uploaderId);
    await transaction
      .deleteFrom('media')
      .where((expression) => expression.and({ key, uploaderId }))
      .returning('key')
      .executeTakeFirstOrThrow(() => createMediaNotFoundError(key));
  });
}

/** Marks `nextKey` as attached and deletes `previousKey`. The caller then stores `nextKey` in its own row. */
export async function replaceAttachment(
  transaction: Database,
  uploaderId: string,
  { previousKey, nextKey }: { previousKey: string | null; nextKey: string | null },
): Promise<void> {
  if (previousKey === nextKey) return;
  if (previousKey) await transaction.deleteFrom('media').where('key', '=', previousKey).execute();
  if (!nextKey) return;

  const { numUpdatedRows } = await transaction
    .updateTable('media')
    .set({ isAttached: true })
    .where((expression) => expression.and({ key: nextKey, uploaderId, isAttached: false }))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    throw new ORPCError('UNPROCESSABLE_CONTENT', {
      message: `key ${nextKey} is not an unattached upload of this user`,
    });
  }
}

function createMediaNotFoundError(key: string): Error {
  return new ORPCError('NOT_FOUND', { message: `media ${key} not found` });
}
