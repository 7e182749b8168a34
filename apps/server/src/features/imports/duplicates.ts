import type { TrackPoint } from '@streetglow/core/activity';
import { MINUTE_MS } from '@streetglow/core/clock';
import type { Database } from '../../infrastructure/database.ts';
import { loadTrackPoints } from '../activities/track-points.ts';

type TimeSpan = { startedAt: number; endedAt: number };
type Recording = TimeSpan & { points: readonly TrackPoint[] };

/** A longer time without a point is a break, during which another activity can take place. */
const MAX_POINT_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_DUPLICATE_COVERAGE = 0.5;

/**
 * Returns the id of an activity that covers at least half of the time in which `recording` recorded. Time is compared,
 * and not position, because formats and devices sample one activity differently. Activities that
 * `excludedImportId` added are not compared.
 */
export async function findDuplicateActivityId(
  database: Database,
  { userId, excludedImportId }: { userId: string; excludedImportId: string | null },
  recording: Recording,
): Promise<string | null> {
  const candidates = await database
    .selectFrom('activities')
    .leftJoin('importResults', (join) =>
      join.onRef('importResults.activityId', '=', 'activities.id').on('importResults.status', '=', 'imported'),
    )
    .select(['activities.id', 'startedAt', 'endedAt', 'importId'])
    .where('userId', '=', userId)
    .where('statistics', 'is not', null)
    .where('startedAt', '<=', new Date(recording.endedAt))
    .where('endedAt', '>=', new Date(recording.startedAt))
    .execute();

  const spans = listRecordedSpans(recording);
  const recordedMs = spans.reduce((total, span) => total + span.endedAt - span.startedAt, 0);
  for (const { id, startedAt, endedAt, importId } of candidates) {
    if (importId !== null && importId === excludedImportId) continue;
    const points = await loadTrackPoints(database, id);
    const candidateSpans = listRecordedSpans({ startedAt: startedAt.getTime(), endedAt: endedAt.getTime(), points });
    if (computeOverlapMs(spans, candidateSpans) >= recordedMs * MIN_DUPLICATE_COVERAGE) return id;
  }
  return null;
}

function listRecordedSpans({ startedAt, endedAt, points }: Recording): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const { recordedAt } of points) {
    const lastSpan = spans.at(-1);
    if (lastSpan && recordedAt - lastSpan.endedAt <= MAX_POINT_INTERVAL_MS) lastSpan.endedAt = recordedAt;
    else spans.push({ startedAt: recordedAt, endedAt: recordedAt });
  }
  // An indoor activity has no points, and a satellite tracker records less often than `MAX_POINT_INTERVAL_MS`.
  return spans.some((span) => span.endedAt > span.startedAt) ? spans : [{ startedAt, endedAt }];
}

/** Both lists are in time order. */
function computeOverlapMs(firstSpans: TimeSpan[], secondSpans: TimeSpan[]): number {
  let overlapMs = 0;
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < firstSpans.length && secondIndex < secondSpans.length) {
    const first = firstSpans[firstIndex]!;
    const second = secondSpans[secondIndex]!;
    overlapMs += Math.max(0, Math.min(first.endedAt, second.endedAt) - Math.max(first.startedAt, second.startedAt));
    if (first.endedAt < second.endedAt) firstIndex += 1;
    else secondIndex += 1;
  }
  return overlapMs;
}
