import { DAY_MS, MINUTE_MS, SECOND_MS } from '@streetglow/core/clock';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { deleteImportFileJob } from './import-files.ts';
import { processUpload } from './upload-processing.ts';

/** An import releases its worker this often. With its low priority, every other waiting job then runs first. */
const TIME_SLICE_MS = 5 * SECOND_MS;
const STALL_TIMEOUT_MS = 2 * MINUTE_MS;
const ABANDONED_UPLOAD_LIFETIME_MS = DAY_MS;
const IMPORT_LIFETIME_MS = 7 * DAY_MS;

const processImportUploadJob: Job<{ uploadId: string }> = {
  name: 'processImportUpload',
  isLongRunning: true,
  priority: 10,
  async run(context, { uploadId }) {
    const hasRemainingFiles = await processUpload(context, uploadId, TIME_SLICE_MS);
    if (hasRemainingFiles) await scheduleUploadProcessing(context.database, uploadId);
  },
};

export function scheduleUploadProcessing(database: Database, uploadId: string): Promise<void> {
  return enqueueJob(database, processImportUploadJob, { uploadId }, { deduplicationKey: uploadId });
}

/** Enqueues a job for each upload without progress, such as one that a suspension of its user interrupted. */
export const resumeImportsJob: Job = {
  name: 'resumeImports',
  cronSchedule: '* * * * *',
  async run({ database, clock }) {
    const stalledUploads = await database
      .selectFrom('importUploads')
      .select('id')
      .where('state', '=', 'queued')
      .where('updatedAt', '<', new Date(clock.getTimeMs() - STALL_TIMEOUT_MS))
      .execute();
    for (const { id } of stalledUploads) await scheduleUploadProcessing(database, id);
  },
};

export const expireImportsJob: Job = {
  name: 'expireImports',
  cronSchedule: '29 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('importUploads')
      .where('state', '=', 'receiving')
      .where('updatedAt', '<', new Date(clock.getTimeMs() - ABANDONED_UPLOAD_LIFETIME_MS))
      .execute();
    await database
      .deleteFrom('imports')
      .where('createdAt', '<', new Date(clock.getTimeMs() - IMPORT_LIFETIME_MS))
      .execute();
  },
};

export const importJobs: Job[] = [processImportUploadJob, resumeImportsJob, expireImportsJob, deleteImportFileJob];
