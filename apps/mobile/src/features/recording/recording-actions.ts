import type { ActivityType } from '@streetglow/core/activity';
import { MINUTE_MS } from '@streetglow/core/clock';
import { logBackgroundError } from '../../data/errors.ts';
import { notifyLocalChange } from '../../data/local-data.ts';
import type { UserServices } from '../../data/services.ts';
import { findActivityState, findUnsavedActivity, removeActivity } from '../activities/local-activities.ts';
import { createLiveTrack } from './live-track.ts';
import { reconcileSensors } from './recording-sensors.ts';
import { clearRecording, getRecording, setRecording, updateRecording } from './recording-state.ts';
import { closeIntervals, getPausedAt, isPaused } from './recording.ts';

/** After a shorter outage the athlete is probably still on the route, and the outage counts as a signal gap. */
const MIN_INTERRUPTION_MS = 30 * MINUTE_MS;

/**
 * Stores a recording that begins after `countdownMs`, and starts the sensors at once. The countdown thus needs no
 * timer, which Android suspends when the screen locks. Rejects, leaving nothing, when location updates cannot start.
 */
export async function startRecording(services: UserServices, type: ActivityType, countdownMs = 0): Promise<void> {
  const { platform } = services;
  const unsavedActivityId = getRecording(services)?.activityId ?? findUnsavedActivity(services)?.id;
  if (unsavedActivityId) throw new Error(`activity ${unsavedActivityId} must be saved or discarded first`);

  const nowMs = Math.floor(platform.clock.getTimeMs());
  const startedAt = nowMs + countdownMs;
  setRecording(services, {
    activityId: platform.createUuid(),
    type,
    timeZone: platform.locale.getTimeZone(),
    startedAt,
    intervals: [{ startedAt, endedAt: null }],
    track: createLiveTrack(type, []),
    stepSamples: [],
    lastFix: null,
    updatedAt: nowMs,
    checkpoint: null,
    writeFailedAt: null,
    pauseReason: null,
  });
  notifyLocalChange(services, 'activities');
  try {
    await reconcileSensors(services);
  } catch (error) {
    await discardRecording(services);
    throw error;
  }
}

export function skipCountdown(services: UserServices): void {
  updateRecording(services, ({ startedAt }, nowMs) =>
    nowMs < startedAt ? { startedAt: nowMs, intervals: [{ startedAt: nowMs, endedAt: null }] } : {},
  );
}

/** Location updates continue, because Android cannot restart them from the background. */
export function pauseRecording(services: UserServices): void {
  updateRecording(services, (recording, nowMs) => ({ intervals: closeIntervals(recording, nowMs) }));
}

export function resumeRecording(services: UserServices): void {
  updateRecording(services, (recording, nowMs) => {
    const pausedAt = getPausedAt(recording);
    if (pausedAt === null || recording.pauseReason === 'finishing') return {};
    // A pause during the countdown lies in the future.
    const interval = { startedAt: Math.max(nowMs, pausedAt), endedAt: null };
    return { intervals: [...recording.intervals, interval], pauseReason: null };
  });
}

/** Pauses a recording whose process was killed long ago, at the time of its last data. */
export function pauseInterruptedRecording(services: UserServices): void {
  updateRecording(services, (recording, nowMs) => {
    if (isPaused(recording) || nowMs - recording.updatedAt < MIN_INTERRUPTION_MS) return {};
    return { intervals: closeIntervals(recording, recording.updatedAt), pauseReason: 'interrupted' };
  });
}

export async function discardRecording(services: UserServices): Promise<void> {
  const recording = getRecording(services);
  if (!recording) return;
  // A recording that started on a full disk has no row.
  if (findActivityState(services, recording.activityId)) removeActivity(services, recording.activityId);
  clearRecording(services);
  notifyLocalChange(services, 'activities');
  await reconcileSensors(services).catch(logBackgroundError);
}
