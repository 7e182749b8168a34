import { computeSplits } from '@streetglow/core/splits';
import { METERS_PER_DISTANCE_UNIT } from '@streetglow/core/units';
import { getUnitSystem } from '../../data/account.ts';
import type { UserServices } from '../../data/services.ts';
import type { Unsubscribe } from '../../platform/device-state.ts';
import { getRecording, recordingAtom } from '../recording/recording-state.ts';
import type { Recording } from '../recording/recording.ts';
import { speakCue } from './speak-cue.ts';
import { formatSplitCue } from './split-cue.ts';

function getDistanceMeters(recording: Recording | null): number {
  return recording?.track.getAccumulator().routePoints.at(-1)?.distanceMeters ?? 0;
}

/** A delayed batch of fixes can complete several splits. Only the newest is spoken. */
function announceSplitAfter(services: UserServices, recording: Recording, previousMeters: number): void {
  const unitSystem = getUnitSystem(services);
  const splitMeters = METERS_PER_DISTANCE_UNIT[unitSystem];
  const splitCount = Math.floor(getDistanceMeters(recording) / splitMeters);
  if (splitCount <= Math.floor(previousMeters / splitMeters)) return;
  const completedSplits = computeSplits(recording.track.getAccumulator(), splitMeters).slice(0, splitCount);
  speakCue(services, formatSplitCue(completedSplits, recording.type, unitSystem));
}

/**
 * Speaks each split as the location task stores the fix that completes it. The distance stored before this call counts
 * as announced, so a relaunch repeats nothing.
 */
export function startSplitAnnouncements(services: UserServices): Unsubscribe {
  let maxDistanceMeters = getDistanceMeters(getRecording(services));
  return services.store.sub(recordingAtom, () => {
    const recording = getRecording(services);
    const distanceMeters = getDistanceMeters(recording);
    // A late fix can reduce the distance, which must not repeat a split.
    if (recording && distanceMeters <= maxDistanceMeters) return;
    if (recording) announceSplitAfter(services, recording, maxDistanceMeters);
    maxDistanceMeters = distanceMeters;
  });
}
