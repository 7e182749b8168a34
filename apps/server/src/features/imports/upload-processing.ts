import { MAX_FILE_NAME_CHARACTERS } from '@streetglow/api/contracts/imports';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { lockUser } from '../account/users.ts';
import { MAX_CLOCK_SKEW_MS } from '../activities/activity-validation.ts';
import type { ActivitySource } from './archive-sources.ts';
import { deleteImportFileJob, getImportFilePath } from './import-files.ts';
import { getOwnImport } from './import-queries.ts';
import type { SourceActivity } from './own-export.ts';
import { ActivityFileError } from './parsers/activity-file-error.ts';
import { storeActivity } from './store-activity.ts';
import { openUpload } from './upload-sources.ts';

type QueuedUpload = {
  id: string;
  importId: string;
  userId: string;
  fileName: string;
  processedFileCount: number;
  attemptCount: number;
};

type Rejection = { status: 'failed' | 'skipped'; message: string };
type FilePosition = { fileName: string; fileIndex: number; fileCount: number };

/** After this many runs that ended without a result, the next file is assumed to be the cause and fails. */
const MAX_FILE_ATTEMPT_COUNT = 3;
/** After this many, the upload itself cannot be opened, and the rest of it fails. */
const MAX_UPLOAD_ATTEMPT_COUNT = 6;

const INTERNAL_ERROR: Rejection = {
  status: 'failed',
  message: 'Something went wrong on our side. Try this file again.',
};
const OTHER_SPORT: Rejection = { status: 'skipped', message: 'Not a run, walk or ride.' };

/**
 * Continues at the first file without a result, and stops at the first file that ends after `timeSliceMs`.
 * Returns whether files remain.
 */
export async function processUpload(context: ServerContext, uploadId: string, timeSliceMs: number): Promise<boolean> {
  const upload = await beginAttempt(context, uploadId);
  if (!upload) return false;

  const { fileName, processedFileCount: firstIndex, attemptCount } = upload;
  if (attemptCount > MAX_UPLOAD_ATTEMPT_COUNT) {
    await saveResult(context, upload, { fileName, fileIndex: firstIndex, fileCount: firstIndex + 1 }, INTERNAL_ERROR);
    return false;
  }

  const openedUpload = await openUpload(getImportFilePath(context.settings, uploadId), fileName);
  const fileCount = openedUpload.sources.length;
  const deadlineMs = context.clock.getTimeMs() + timeSliceMs;
  try {
    for (let fileIndex = firstIndex; fileIndex < fileCount; fileIndex++) {
      if (fileIndex > firstIndex && context.clock.getTimeMs() >= deadlineMs) return true;

      const source = openedUpload.sources[fileIndex]!;
      const hasExceededAttempts = fileIndex === firstIndex && attemptCount > MAX_FILE_ATTEMPT_COUNT;
      const content = hasExceededAttempts ? INTERNAL_ERROR : await readSource(context, source);
      const isSaved = await saveResult(context, upload, { fileName: source.fileName, fileIndex, fileCount }, content);
      if (!isSaved) return false;
    }
    return false;
  } finally {
    openedUpload.close?.();
  }
}

/** Counts the attempt before any parsing, so that it also counts when the process is killed. */
function beginAttempt(context: ServerContext, uploadId: string): Promise<QueuedUpload | undefined> {
  return context.database
    .updateTable('importUploads')
    .from('imports')
    .innerJoin('users', 'users.id', 'imports.userId')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1), updatedAt: getCurrentDate(context) }))
    .whereRef('imports.id', '=', 'importUploads.importId')
    .where('importUploads.id', '=', uploadId)
    .where('state', '=', 'queued')
    .where('users.deletedAt', 'is', null)
    .where('users.suspendedAt', 'is', null)
    .returning(['importUploads.id', 'importId', 'userId', 'fileName', 'processedFileCount', 'attemptCount'])
    .executeTakeFirst();
}

async function readSource({ clock }: ServerContext, source: ActivitySource): Promise<SourceActivity | Rejection> {
  try {
    const activity = await source.readActivity();
    const maxEndedAt = clock.getTimeMs() + MAX_CLOCK_SKEW_MS;
    if (activity.endedAt > maxEndedAt) {
      throw new ActivityFileError('future_date', `endedAt must be at most ${maxEndedAt}, received ${activity.endedAt}`);
    }
    return activity.isOtherSport ? OTHER_SPORT : activity;
  } catch (error) {
    if (!(error instanceof ActivityFileError)) throw error;
    return { status: 'failed', message: error.userMessage };
  }
}

/**
 * Commits the activity, its result and the upload's progress together. Returns false when the upload was stopped
 * or deleted, or when another run has already saved this file.
 */
function saveResult(
  context: ServerContext,
  upload: QueuedUpload,
  position: FilePosition,
  content: SourceActivity | Rejection,
): Promise<boolean> {
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, upload.userId);
    if (!(await advanceProgress(transaction, upload.id, position, getCurrentDate(context)))) return false;

    const importRow = await getOwnImport(transaction, upload.userId, upload.importId);
    const result = 'status' in content ? content : await storeActivity(transaction, importRow, content);
    const fileName = sanitizeFileName(position.fileName);
    await transaction
      .insertInto('importResults')
      .values({ ...result, importId: importRow.id, fileName })
      .execute();
    return true;
  });
}

async function advanceProgress(
  transaction: Database,
  uploadId: string,
  { fileIndex, fileCount }: FilePosition,
  updatedAt: Date,
): Promise<boolean> {
  const processedFileCount = fileIndex + 1;
  const state = processedFileCount === fileCount ? 'finished' : 'queued';
  const { numUpdatedRows } = await transaction
    .updateTable('importUploads')
    .set({ state, fileCount, processedFileCount, attemptCount: 0, updatedAt })
    .where('id', '=', uploadId)
    .where('state', '=', 'queued')
    .where('processedFileCount', '=', fileIndex)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;

  if (state === 'finished') await enqueueJob(transaction, deleteImportFileJob, { uploadId });
  return true;
}

/** The name of an archive entry can hold NUL, which PostgreSQL refuses. */
function sanitizeFileName(fileName: string): string {
  return fileName
    .slice(0, MAX_FILE_NAME_CHARACTERS)
    .toWellFormed()
    .replace(/\p{Control}/gu, ' ');
}
