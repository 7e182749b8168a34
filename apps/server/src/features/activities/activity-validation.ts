import { ORPCError } from '@orpc/server';
import { countBatches, TRACK_POINT_BATCH_SIZE, type ActivityUpload } from '@streetglow/api/contracts/activities';
import type { TrackPoint } from '@streetglow/core/activity';
import { DAY_MS, type Clock } from '@streetglow/core/clock';
import type { ActivityRow } from './activity-queries.ts';

/** Allows for a device set to the wrong time zone. A later date would count towards glow for over 90 days. */
export const MAX_CLOCK_SKEW_MS = DAY_MS;

export function isTimeZone(timeZone: string): boolean {
  try {
    new Date(0).toLocaleString('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function validateActivityTimes({ startedAt, endedAt, timeZone }: ActivityUpload, clock: Clock): void {
  if (endedAt < startedAt) rejectRequest(`endedAt must be at least startedAt (${startedAt}), received ${endedAt}`);

  const maxEndedAt = clock.getTimeMs() + MAX_CLOCK_SKEW_MS;
  if (endedAt > maxEndedAt) rejectRequest(`endedAt must be at most ${maxEndedAt}, received ${endedAt}`);

  if (!isTimeZone(timeZone)) rejectRequest(`timeZone must be an IANA name or a UTC offset, received "${timeZone}"`);
}

export function validateBatchSize(pointCount: number, batchIndex: number, batchSize: number): void {
  const batchCount = countBatches(pointCount);
  if (batchIndex >= batchCount) rejectRequest(`batchIndex must be less than ${batchCount}, received ${batchIndex}`);

  const expectedSize = Math.min(TRACK_POINT_BATCH_SIZE, pointCount - batchIndex * TRACK_POINT_BATCH_SIZE);
  if (batchSize !== expectedSize) {
    rejectRequest(`batch ${batchIndex} must have ${expectedSize} points, received ${batchSize}`);
  }
}

export function validateTrackPoints({ pointCount, startedAt, endedAt }: ActivityRow, points: TrackPoint[]): void {
  if (points.length !== pointCount) {
    throw new ORPCError('CONFLICT', { message: `pointCount is ${pointCount}, but ${points.length} points are stored` });
  }
  for (const [index, point] of points.entries()) {
    if (point.recordedAt < startedAt.getTime() || point.recordedAt > endedAt.getTime()) {
      rejectRequest(`recordedAt of point ${index} must be between startedAt and endedAt, received ${point.recordedAt}`);
    }
    const previousPoint = points[index - 1];
    if (previousPoint && point.recordedAt <= previousPoint.recordedAt) {
      rejectRequest(
        `recordedAt of point ${index} must exceed ${previousPoint.recordedAt}, received ${point.recordedAt}`,
      );
    }
  }
}

function rejectRequest(message: string): never {
  throw new ORPCError('BAD_REQUEST', { message });
}
