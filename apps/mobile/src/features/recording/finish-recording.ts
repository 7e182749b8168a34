import { MAX_VISIBLE_RANGE_COUNT, type Activity } from '@streetglow/api/contracts/activities';
import type { TrackPoint } from '@streetglow/core/activity';
import { analyzeActivity } from '@streetglow/core/activity-analysis';
import { computeHiddenCircles } from '@streetglow/core/hidden-circles';
import { buildRoutePreview } from '@streetglow/core/route-preview';
import { assignStepCounts } from '@streetglow/core/steps';
import { computeVisibleRanges } from '@streetglow/core/trimming';
import { getTrimSettings } from '../../data/account.ts';
import { logBackgroundError } from '../../data/errors.ts';
import { notifyLocalChange } from '../../data/local-data.ts';
import type { UserServices } from '../../data/services.ts';
import type { StepSample } from '../../platform/step-counter.ts';
import { CHUNK_POINT_COUNT, yieldToEventLoop } from '../activities/yield-to-event-loop.ts';
import { sortByTime } from './live-track.ts';
import { recordStepSamples } from './record-fixes.ts';
import { reconcileSensors } from './recording-sensors.ts';
import { clearRecording, getRecording, updateRecording } from './recording-state.ts';
import { writeFinishedActivity } from './recording-storage.ts';
import { closeIntervals, getPausedAt, type Recording } from './recording.ts';

/**
 * Turns the recording, if any, into a finished activity that awaits Save or Discard, and stops the sensors.
 * It pauses first, so a kill or a failed write at any later step leaves a paused recording.
 */
export async function finishRecording(services: UserServices): Promise<void> {
  updateRecording(services, (recording, nowMs) => ({
    intervals: closeIntervals(recording, nowMs),
    pauseReason: 'finishing',
  }));
  const finalSamples = await stopStepCounter(services);
  // Measuring and rewriting a long track blocks the thread, so the screen first renders the finishing state.
  const pointCount = getRecording(services)?.track.points.length ?? 0;
  if (pointCount > CHUNK_POINT_COUNT) await yieldToEventLoop();

  // Read after the awaits, to include the late fixes that arrived during them.
  const recording = getRecording(services);
  if (!recording) return;

  try {
    writeFinishedActivity(services, recording, buildActivity(services, recording, finalSamples));
    clearRecording(services);
    notifyLocalChange(services, 'activities');
  } catch (error) {
    updateRecording(services, () => ({ pauseReason: null }));
    throw error;
  } finally {
    await reconcileSensors(services).catch(logBackgroundError);
  }
}

/** Returns the samples that the recording lacks. A step counter error yields none, and never prevents finishing. */
async function stopStepCounter(services: UserServices): Promise<StepSample[]> {
  const recording = getRecording(services);
  if (!recording) return [];
  try {
    await recordStepSamples(services);
    const { startedAt } = recording;
    return await services.platform.stepCounter.stopCounting({
      startedAt,
      endedAt: getPausedAt(recording) ?? startedAt,
    });
  } catch (error) {
    logBackgroundError(error);
    return [];
  }
}

function buildActivity(
  services: UserServices,
  recording: Recording,
  finalSamples: StepSample[],
): { activity: Activity; points: TrackPoint[] } {
  const { activityId, type, startedAt, timeZone } = recording;
  const { points, stepCount } = assignStepCounts({
    points: sortByTime(recording.track.points),
    samples: recording.stepSamples.concat(finalSamples),
    intervals: closeIntervals(recording, recording.updatedAt),
  });
  // Satellite time can be a few seconds ahead of the clock.
  const endedAt = Math.max(getPausedAt(recording) ?? startedAt, points.at(-1)?.recordedAt ?? startedAt);
  const analysis = analyzeActivity({ type, points, stepCount });
  const hiddenCircles = computeHiddenCircles(analysis, getTrimSettings(services));
  const activity: Activity = {
    id: activityId,
    type,
    source: 'recorded',
    startedAt,
    endedAt,
    timeZone,
    title: null,
    titleEditedAt: 0,
    traceVisibility: 'everyone',
    traceVisibilityEditedAt: 0,
    stepCount,
    pointCount: points.length,
    visibleRanges: computeVisibleRanges(analysis, hiddenCircles).slice(0, MAX_VISIBLE_RANGE_COUNT),
    statistics: analysis.statistics,
    routePreview: buildRoutePreview(analysis),
  };
  return { activity, points };
}
