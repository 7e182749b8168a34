import { SECOND_MS } from '@streetglow/core/clock';
import type { LocationFix } from '../../platform/location-provider.ts';
import { createLiveTrack } from './live-track.ts';
import type { Recording } from './recording.ts';

/** The real time across a clock change is unknown. One batch interval keeps the next batch after the stored points. */
const ASSUMED_UPDATE_INTERVAL_MS = 5 * SECOND_MS;
/** Longer than a batch, so that the fixes of one batch are shifted together. */
const MAX_FIX_SKEW_MS = 30 * SECOND_MS;

function addTimeOffset<Item extends { recordedAt: number }>(item: Item, offsetMs: number): Item {
  return { ...item, recordedAt: item.recordedAt + offsetMs };
}

/** After the clock was set back, shifts the whole recording into the new clock's past, preserving every duration. */
export function applyClockCorrection(recording: Recording, nowMs: number): Recording {
  if (nowMs >= recording.updatedAt) return recording;

  const offsetMs = nowMs - recording.updatedAt - ASSUMED_UPDATE_INTERVAL_MS;
  const points = recording.track.points.map((point) => addTimeOffset(point, offsetMs));
  return {
    ...recording,
    startedAt: recording.startedAt + offsetMs,
    intervals: recording.intervals.map(({ startedAt, endedAt }) => ({
      startedAt: startedAt + offsetMs,
      endedAt: endedAt === null ? null : endedAt + offsetMs,
    })),
    track: createLiveTrack(recording.type, points),
    stepSamples: recording.stepSamples.map((sample) => addTimeOffset(sample, offsetMs)),
    lastFix: recording.lastFix && addTimeOffset(recording.lastFix, offsetMs),
    checkpoint: null,
  };
}

/** Shifts fixes dated in the future to end at `nowMs`. Android can report satellite time, which ignores the clock. */
export function alignFutureFixes(fixes: readonly LocationFix[], nowMs: number): readonly LocationFix[] {
  const skewMs = fixes.reduce((maxSkewMs, fix) => Math.max(maxSkewMs, fix.recordedAt - nowMs), 0);
  if (skewMs <= MAX_FIX_SKEW_MS) return fixes;
  return fixes.map((fix) => (fix.recordedAt > nowMs ? addTimeOffset(fix, -skewMs) : fix));
}
