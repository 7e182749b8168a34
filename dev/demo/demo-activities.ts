import { randomUUID } from 'node:crypto';
import type { Activity, ActivityUpload } from '@streetglow/api/contracts/activities';
import type { ActivityType, TraceVisibility } from '@streetglow/core/activity';
import type { Coordinate } from '@streetglow/core/geometry';
import { createActivity } from '@streetglow/server/features/activities/activity-uploads';
import type { ServerContext } from '@streetglow/server/infrastructure/context';
import type { Movement } from '../simulation/movement.ts';
import { simulateTrackPoints } from '../simulation/track-points.ts';
import { DEMO_TIME_ZONE } from './demo-constants.ts';

type DemoActivityOptions = {
  route: Coordinate[];
  type: ActivityType;
  startedAt: number;
  seed: number;
  title?: string;
  traceVisibility?: TraceVisibility;
  /** Defaults to `type`. */
  movement?: Movement;
  speedMetersPerSecond?: number;
  fixIntervalSeconds?: number;
};

/** Simulates a recording and passes it through the server's verification and trimming, which schedules its glow. */
export function createDemoActivity(
  { database }: ServerContext,
  userId: string,
  options: DemoActivityOptions,
): Promise<Activity> {
  const {
    type,
    startedAt,
    title = null,
    traceVisibility = 'everyone',
    movement = type,
    fixIntervalSeconds = 1,
  } = options;
  const points = simulateTrackPoints({ ...options, movement }).points.filter(
    (_, index) => index % fixIntervalSeconds === 0,
  );
  const { recordedAt: endedAt, cumulativeStepCount: stepCount } = points.at(-1)!;
  const upload: ActivityUpload = {
    id: randomUUID(),
    type,
    startedAt,
    endedAt,
    timeZone: DEMO_TIME_ZONE,
    stepCount,
    pointCount: points.length,
    visibleRanges: [{ startIndex: 0, endIndex: points.length - 1 }],
    title,
    titleEditedAt: endedAt,
    traceVisibility,
    traceVisibilityEditedAt: endedAt,
  };
  return database
    .transaction()
    .execute((transaction) => createActivity(transaction, userId, { upload, points, source: 'recorded' }));
}
