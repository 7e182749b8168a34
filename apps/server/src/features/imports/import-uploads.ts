import type { Readable } from 'node:stream';
import { ORPCError } from '@orpc/server';
import { MAX_IMPORT_UPLOAD_BYTES } from '@streetglow/api/contracts/imports';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { lockUser } from '../account/users.ts';
import { deleteImportFile, writeImportFile } from './import-files.ts';
import { scheduleUploadProcessing } from './import-jobs.ts';
import { getOwnImport } from './import-queries.ts';

type NewUpload = { importId: string; fileName: string; timeZone: string; sizeBytes: number };

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'import uploads', maxCount: 5000, windowSeconds: 86_400 };
/** Bounds the disk space of one user's unfinished uploads. */
const MAX_PENDING_BYTES = 2 * MAX_IMPORT_UPLOAD_BYTES;

/** Streams `body` to disk and queues it. The first upload with a new `importId` creates the import. */
export async function receiveUpload(
  context: ServerContext,
  userId: string,
  upload: NewUpload,
  body: Readable,
): Promise<void> {
  await consumeRateLimit(context, UPLOAD_RATE_LIMIT, userId);
  // The row precedes the file, so that a killed server leaves no file that the expiry job cannot find.
  const uploadId = await insertUpload(context, userId, upload);
  try {
    await writeImportFile(context.settings, uploadId, body);
    await queueUpload(context, uploadId);
  } catch (error) {
    await deleteImportFile(context.settings, uploadId);
    await context.database.deleteFrom('importUploads').where('id', '=', uploadId).execute();
    throw error;
  }
}

function insertUpload(
  context: ServerContext,
  userId: string,
  { importId, fileName, timeZone, sizeBytes }: NewUpload,
): Promise<string> {
  const currentDate = getCurrentDate(context);
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await assertPendingBytes(transaction, userId, sizeBytes);
    await transaction
      .insertInto('imports')
      .values({ id: importId, userId, timeZone, createdAt: currentDate })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await getOwnImport(transaction, userId, importId);
    const upload = await transaction
      .insertInto('importUploads')
      .values({ importId, fileName, sizeBytes, updatedAt: currentDate })
      .returning('id')
      .executeTakeFirstOrThrow();
    return upload.id;
  });
}

async function assertPendingBytes(database: Database, userId: string, addedBytes: number): Promise<void> {
  const { storedBytes } = await database
    .selectFrom('importUploads')
    .innerJoin('imports', 'imports.id', 'importUploads.importId')
    .select(({ fn }) => fn.sum<string | null>('sizeBytes').as('storedBytes'))
    .where('userId', '=', userId)
    .where('state', '<>', 'finished')
    .executeTakeFirstOrThrow();
  const pendingBytes = Number(storedBytes ?? 0) + addedBytes;
  if (pendingBytes > MAX_PENDING_BYTES) {
    const message = `unfinished uploads must total at most ${MAX_PENDING_BYTES} bytes, received ${pendingBytes}`;
    throw new ORPCError('TOO_MANY_REQUESTS', { message });
  }
}

function queueUpload(context: ServerContext, uploadId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('importUploads')
      .set({ state: 'queued', updatedAt: getCurrentDate(context) })
      .where('id', '=', uploadId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ORPCError('GONE', { message: `upload ${uploadId} was deleted` }));
    await scheduleUploadProcessing(transaction, uploadId);
  });
}
