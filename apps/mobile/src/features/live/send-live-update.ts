import type { LiveUpdate } from '@streetglow/api/contracts/live';
import { MINUTE_MS, SECOND_MS } from '@streetglow/core/clock';
import { getTrimSettings } from '../../data/account.ts';
import { getErrorCode, logBackgroundError, NetworkError } from '../../data/errors.ts';
import { downloadRemoteConfig, getRemoteConfig } from '../../data/remote-config.ts';
import { userServicesAtom, type Services, type UserServices } from '../../data/services.ts';
import { toastAtom } from '../../ui/toast.ts';
import { getGpsStatus } from '../recording/gps-status.ts';
import { getRecording } from '../recording/recording-state.ts';
import type { Recording } from '../recording/recording.ts';
import { endLiveShare, getLiveShare, updateLiveShare, type LiveShare } from './live-share.ts';
import { findShareablePosition } from './shareable-position.ts';

const UPDATE_INTERVAL_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
/** Android delivers fixes every 5 s, so skipping a batch that arrives slightly early would give 15 s. */
const INTERVAL_TOLERANCE_MS = 500;
/** The request keeps the location task running, and Android limits the total time of those tasks. */
const REQUEST_TIMEOUT_MS = 3 * SECOND_MS;

/** Sends the current position if live share is on and an update is due. A failed update is dropped, never queued. */
export async function sendLiveUpdate({ store, platform }: Services): Promise<void> {
  const services = store.get(userServicesAtom);
  if (!services) return;
  const share = getLiveShare(services);
  const recording = getRecording(services);
  if (!share || recording?.activityId !== share.activityId) return;
  if (!getRemoteConfig(services).live_share_enabled) {
    endRefusedShare(services, share);
    return;
  }

  const nowMs = platform.clock.getTimeMs();
  if (!platform.connectivity.isOnline() || !isUpdateDue(share, nowMs)) return;
  const update = buildLiveUpdate(services, share, recording, nowMs);
  if (!update) return;

  updateLiveShare(services, share.shareId, { lastAttemptAt: nowMs });
  try {
    await sendUpdateWithTimeout(services, update);
    const lastDelivery = update.position ? 'position' : 'heartbeat';
    updateLiveShare(services, share.shareId, { failureCount: 0, lastDelivery });
  } catch (error) {
    handleUpdateError(services, share, error);
  }
}

function isUpdateDue({ lastAttemptAt, failureCount }: LiveShare, nowMs: number): boolean {
  if (lastAttemptAt === null) return true;
  const delayMs = Math.min(UPDATE_INTERVAL_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  // The difference is negative after the clock was set back.
  return Math.abs(nowMs - lastAttemptAt) >= delayMs - INTERVAL_TOLERANCE_MS;
}

/** Returns null during the countdown, and without a fresh, accurate fix. */
function buildLiveUpdate(
  services: UserServices,
  { shareId }: LiveShare,
  { activityId, type, startedAt, lastFix, track }: Recording,
  nowMs: number,
): LiveUpdate | null {
  if (nowMs < startedAt || !lastFix || getGpsStatus(lastFix, nowMs) !== 'ready') return null;
  const position = findShareablePosition(lastFix, track.getAccumulator().routePoints, getTrimSettings(services));
  return { shareId, activityId, activityType: type, position, recordedAt: lastFix.recordedAt };
}

/** The abort signal alone would not limit a token refresh, which is shared with other requests. */
function sendUpdateWithTimeout({ api }: UserServices, update: LiveUpdate): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new NetworkError(`live update timed out after ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    api.live
      .updateShare(update, { signal: controller.signal })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

function handleUpdateError(services: UserServices, share: LiveShare, error: unknown): void {
  logBackgroundError(error);
  const errorCode = getErrorCode(error);
  if (errorCode === 'FORBIDDEN') downloadRemoteConfig(services).catch(logBackgroundError);
  if (errorCode === 'FORBIDDEN' || errorCode === 'GONE') endRefusedShare(services, share);
  else updateLiveShare(services, share.shareId, { failureCount: share.failureCount + 1 });
}

function endRefusedShare(services: UserServices, { shareId }: LiveShare): void {
  if (getLiveShare(services)?.shareId !== shareId) return;
  endLiveShare(services);
  services.store.set(toastAtom, { message: 'Live location has stopped. You’re still recording.', tone: 'warning' });
}
