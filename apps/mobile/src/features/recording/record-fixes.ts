import { MAX_POINT_COUNT, trackPointSchema } from '@streetglow/api/contracts/activities';
import { logBackgroundError } from '../../data/errors.ts';
import { userServicesAtom, type Services, type UserServices } from '../../data/services.ts';
import type { LocationFix } from '../../platform/location-provider.ts';
import { alignFutureFixes } from './clock-corrections.ts';
import { sortByTime } from './live-track.ts';
import { reconcileSensors } from './recording-sensors.ts';
import { getRecording, updateRecording } from './recording-state.ts';
import type { Recording } from './recording.ts';

/** Stores a batch of the location task before its first `await`. Without a recording, it stops the task. */
export async function recordFixes(services: Services, fixes: readonly LocationFix[]): Promise<void> {
  const userServices = services.store.get(userServicesAtom);
  if (!userServices || !getRecording(services)) {
    await reconcileSensors(services);
    return;
  }

  updateRecording(userServices, (recording, nowMs) => {
    let { lastFix } = recording;
    for (const fix of sortByTime(alignFutureFixes(fixes.filter(isValidFix), nowMs))) {
      addTrackPoint(recording, fix);
      if (!lastFix || fix.recordedAt > lastFix.recordedAt) lastFix = fix;
    }
    return { lastFix };
  });
  await recordStepSamples(userServices).catch(logBackgroundError);
}

/** Moves the step counter's buffered samples into the recording. */
export async function recordStepSamples(services: UserServices): Promise<void> {
  const samples = await services.platform.stepCounter.takeSamples();
  if (samples.length === 0) return;
  updateRecording(services, ({ stepSamples }, nowMs) => {
    for (const { recordedAt, counterValue } of samples) {
      // A sample dated in the future predates a clock change. Out of order, it would be read as a reboot.
      if (Math.floor(recordedAt) <= nowMs) stepSamples.push({ recordedAt: Math.floor(recordedAt), counterValue });
    }
    return { stepSamples };
  });
}

/** The server refuses a whole activity for one invalid point. */
function isValidFix(fix: LocationFix): boolean {
  return trackPointSchema.allows({ ...fix, cumulativeStepCount: null, recordingIntervalIndex: 0 });
}

/** A fix belongs to the interval of its timestamp, whenever it arrives. Fixes before Start or in a pause have none. */
function addTrackPoint({ intervals, track }: Recording, fix: LocationFix): void {
  const recordingIntervalIndex = intervals.findLastIndex(
    ({ startedAt, endedAt }) => fix.recordedAt >= startedAt && fix.recordedAt <= (endedAt ?? Infinity),
  );
  if (recordingIntervalIndex === -1 || track.points.length >= MAX_POINT_COUNT) return;
  track.addPoint({ ...fix, cumulativeStepCount: null, recordingIntervalIndex });
}
