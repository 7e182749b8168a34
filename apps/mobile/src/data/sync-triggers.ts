import type { Unsubscribe } from '../platform/device-state.ts';
import { logBackgroundError } from './errors.ts';
import { subscribeToLocalChanges } from './local-data.ts';
import type { Services, UserServices } from './services.ts';
import { MAX_RETRY_DELAY_MS } from './upload-queue.ts';

/** Runs `task` now, when connectivity returns and when the app enters the foreground, provided it is online. */
export function runOnSyncTriggers({ platform }: Services, task: () => Promise<void>): Unsubscribe {
  const { connectivity, appLifecycle } = platform;
  function runTask(): void {
    if (connectivity.isOnline()) task().catch(logBackgroundError);
  }

  const unsubscribeFromConnectivity = connectivity.subscribeToChanges(runTask);
  const unsubscribeFromLifecycle = appLifecycle.subscribeToChanges(() => {
    if (appLifecycle.isInForeground()) runTask();
  });
  runTask();
  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromLifecycle();
  };
}

/** A timer can fire slightly before the wall clock has advanced by its delay. */
const TIMER_MARGIN_MS = 50;

/** Sends pending uploads on each sync trigger and when a retry delay ends. */
export function startUploadRetries(services: UserServices): Unsubscribe {
  const { platform, userId, uploadQueue } = services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRetriedAt = 0;

  function scheduleNextRetry(): void {
    clearTimeout(timer);
    const nextRetry = platform.database.getFirstRow<{ dueAt: number }>(
      `select next_attempt_at as dueAt from uploads
       where user_id = ? and error_code is null and next_attempt_at > ? order by next_attempt_at limit 1`,
      [userId, lastRetriedAt],
    );
    if (!nextRetry) return;

    const delayMs = Math.min(nextRetry.dueAt - platform.clock.getTimeMs(), MAX_RETRY_DELAY_MS);
    timer = setTimeout(retryDueUploads, Math.max(0, delayMs) + TIMER_MARGIN_MS);
  }

  function retryDueUploads(): void {
    lastRetriedAt = platform.clock.getTimeMs();
    void uploadQueue.processDueUploads();
    scheduleNextRetry();
  }

  const unsubscribeFromUploads = subscribeToLocalChanges(services, 'uploads', scheduleNextRetry);
  const unsubscribeFromTriggers = runOnSyncTriggers(services, uploadQueue.processUploads);
  return () => {
    unsubscribeFromUploads();
    unsubscribeFromTriggers();
    clearTimeout(timer);
  };
}
