import { countBatches, type Activity } from '@streetglow/api/contracts/activities';
import type { TrackPoint } from '@streetglow/core/activity';
import type { UserServices } from '../../data/services.ts';
import { findActivityState } from './local-activities.ts';
import { insertTrackPoints, readTrackPoints } from './local-track-points.ts';
import { CHUNK_POINT_COUNT, yieldToEventLoop } from './yield-to-event-loop.ts';

export async function readTrackPointsInPages({ platform }: UserServices, activityId: string): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  for (;;) {
    const afterRecordedAt = points.at(-1)?.recordedAt;
    const page = readTrackPoints(platform.database, activityId, { afterRecordedAt, limit: CHUNK_POINT_COUNT });
    points.push(...page);
    if (page.length < CHUNK_POINT_COUNT) return points;
    await yieldToEventLoop();
  }
}

/**
 * Returns the activity's points, downloading those that this phone lacks. Each batch is stored on arrival, so an
 * interrupted download resumes.
 */
export async function loadTrackPoints(services: UserServices, { id, pointCount }: Activity): Promise<TrackPoint[]> {
  const { database } = services.platform;
  const points = await readTrackPointsInPages(services, id);
  for (let batchIndex = countBatches(points.length); batchIndex < countBatches(pointCount); batchIndex++) {
    const batch = await services.api.activities.getTrackPoints({ id, batchIndex });
    // The activity can be deleted during the request.
    if (findActivityState(services, id) === 'saved') {
      database.runTransaction(() => insertTrackPoints(database, id, batch));
    }
    points.push(...batch);
  }
  return points;
}
