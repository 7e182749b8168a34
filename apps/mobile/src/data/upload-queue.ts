import { MINUTE_MS, SECOND_MS } from '@streetglow/core/clock';
import { getErrorCode, isPermanentError, logBackgroundError } from './errors.ts';
import { notifyLocalChange } from './local-data.ts';
import { userServicesAtom, type Services, type UserServices } from './services.ts';
import type { UploadHandler } from './uploads.ts';

/** The promises resolve when nothing more can be sent now. They never reject. */
export type UploadQueue = {
  /** Sends every pending item of the signed-in user, without waiting for its retry delay. */
  processUploads(): Promise<void>;
  /** Sends the pending items whose retry delay has passed. */
  processDueUploads(): Promise<void>;
  isUploading(uploadId: number): boolean;
};

type UploadRow = { id: number; payloadJson: string; revision: number; attemptCount: number };

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];
export const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export function createUploadQueue(store: Services['store'], handlers: UploadHandler[]): UploadQueue {
  // Each kind is sent one item at a time, and the kinds run side by side, so a long activity never delays a message.
  const lastRunByKind = new Map<string, Promise<void>>();
  const uploadingIds = new Set<number>();

  function scheduleRun(handler: UploadHandler, shouldSkipDelays: boolean): Promise<void> {
    const previousRun = lastRunByKind.get(handler.kind) ?? Promise.resolve();
    const run = previousRun.then(() => sendDueItems(handler, shouldSkipDelays)).catch(logBackgroundError);
    lastRunByKind.set(handler.kind, run);
    return run;
  }

  async function sendDueItems(handler: UploadHandler, shouldSkipDelays: boolean): Promise<void> {
    const services = store.get(userServicesAtom);
    if (!services) return;
    if (shouldSkipDelays) clearRetryDelays(services, handler);

    while (services === store.get(userServicesAtom) && services.platform.connectivity.isOnline()) {
      const upload = findDueUpload(services, handler);
      if (!upload) return;
      try {
        uploadingIds.add(upload.id);
        notifyLocalChange(services, 'uploads');
        await attemptUpload(services, handler, upload);
      } finally {
        uploadingIds.delete(upload.id);
        notifyLocalChange(services, 'uploads');
      }
    }
  }

  return {
    async processUploads() {
      await Promise.all(handlers.map((handler) => scheduleRun(handler, true)));
    },
    async processDueUploads() {
      await Promise.all(handlers.map((handler) => scheduleRun(handler, false)));
    },
    isUploading: (uploadId) => uploadingIds.has(uploadId),
  };
}

function clearRetryDelays({ platform, userId }: UserServices, { kind }: UploadHandler): void {
  platform.database.runStatement(
    'update uploads set next_attempt_at = 0 where user_id = ? and kind = ? and next_attempt_at > 0',
    [userId, kind],
  );
}

function findDueUpload({ platform, userId }: UserServices, { kind }: UploadHandler): UploadRow | null {
  return platform.database.getFirstRow<UploadRow>(
    `with pending as (select * from uploads where user_id = ? and kind = ? and error_code is null)
     select id, payload_json as payloadJson, revision, attempt_count as attemptCount from pending
     where next_attempt_at <= ?
       and not exists (select 1 from pending as earlier where earlier.ordering_key = pending.ordering_key and earlier.id < pending.id)
     order by id limit 1`,
    [userId, kind, platform.clock.getTimeMs()],
  );
}

/** Records the outcome only if `revision` is unchanged: an item that was edited meanwhile is sent again. */
async function attemptUpload(services: UserServices, handler: UploadHandler, upload: UploadRow): Promise<void> {
  const { database, clock } = services.platform;
  const { id, revision, attemptCount } = upload;
  try {
    await handler.sendItem(services, JSON.parse(upload.payloadJson));
    database.runStatement('delete from uploads where id = ? and revision = ?', [id, revision]);
  } catch (error) {
    logBackgroundError(error);
    const errorCode = isPermanentError(error) ? getErrorCode(error) : null;
    const nextAttemptAt = clock.getTimeMs() + (RETRY_DELAYS_MS[attemptCount] ?? MAX_RETRY_DELAY_MS);
    database.runStatement(
      'update uploads set attempt_count = ?, next_attempt_at = ?, error_code = ? where id = ? and revision = ?',
      [attemptCount + 1, Math.round(nextAttemptAt), errorCode, id, revision],
    );
  }
}
