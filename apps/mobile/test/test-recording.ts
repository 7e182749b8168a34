import type { ActivityType } from '@streetglow/core/activity';
import { SECOND_MS } from '@streetglow/core/clock';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { findActivity, findUnsavedActivity } from '../src/features/activities/local-activities.ts';
import { readTrackPoints } from '../src/features/activities/local-track-points.ts';
import { finishRecording } from '../src/features/recording/finish-recording.ts';
import { startRecording } from '../src/features/recording/recording-actions.ts';
import { getRecording } from '../src/features/recording/recording-state.ts';
import { computeRecordingMetrics } from '../src/features/recording/recording-metrics.ts';
import { handleLocationUpdate } from '../src/handle-location-update.ts';
import type { LocationFix } from '../src/platform/location-provider.ts';
import { createOfflinePhone, type TestPhone } from './test-phone.ts';

type Movement = { seconds: number; startMeters?: number; metersPerSecond?: number };

export const ROUTE_ORIGIN = { lat: 52.52, lon: 13.4 };

export async function createRecordingPhone(type: ActivityType = 'run'): Promise<TestPhone> {
  const phone = await createOfflinePhone();
  await startRecording(phone, type);
  return phone;
}

/** Returns a fix at the clock's time, `eastMeters` east of `ROUTE_ORIGIN`. */
export function buildFix({ platform }: TestPhone, eastMeters: number, overrides?: Partial<LocationFix>): LocationFix {
  return {
    ...offsetCoordinate(ROUTE_ORIGIN, eastMeters, 0),
    recordedAt: platform.clock.getTimeMs(),
    accuracyMeters: 4,
    speedMetersPerSecond: null,
    elevationMeters: null,
    ...overrides,
  };
}

/** Advances the clock, counts one step per metre, and returns `seconds + 1` undelivered fixes heading east. */
export function simulateMovement(phone: TestPhone, { seconds, startMeters = 0, metersPerSecond = 3 }: Movement) {
  const fixes = [buildFix(phone, startMeters)];
  for (let second = 1; second <= seconds; second += 1) {
    phone.platform.clock.advanceTime(SECOND_MS);
    phone.platform.stepCounter.addSteps(metersPerSecond);
    fixes.push(buildFix(phone, startMeters + second * metersPerSecond));
  }
  return fixes;
}

/** Delivers the fixes of `movement` to the location task's handler in one batch. */
export function recordMovement(phone: TestPhone, movement: Movement) {
  return handleLocationUpdate(phone, simulateMovement(phone, movement));
}

export function getMetrics(phone: TestPhone) {
  return computeRecordingMetrics(getRecording(phone)!, phone.platform.clock.getTimeMs());
}

export function readStoredPoints(phone: TestPhone) {
  return readTrackPoints(phone.platform.database, findUnsavedActivity(phone)!.id);
}

export async function finishActivity(phone: TestPhone) {
  await finishRecording(phone);
  return findActivity(phone, findUnsavedActivity(phone)!.id)!;
}
