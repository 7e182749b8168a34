import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@streetglow/api/client';
import type { Activity, ActivityUpload } from '@streetglow/api/contracts/activities';
import { sendActivity } from '@streetglow/api/send-activity';
import type { TrackPoint } from '@streetglow/core/activity';
import type { Coordinate } from '@streetglow/core/geometry';
import type { Movement } from '@streetglow/dev/simulation/movement.ts';
import { buildStraightRoute } from '@streetglow/dev/simulation/routes.ts';
import { simulateTrackPoints } from '@streetglow/dev/simulation/track-points.ts';

export const TEST_ORIGIN = { lat: 51.335, lon: 12.362 };

export type TestActivityOptions = Partial<ActivityUpload> & {
  route?: Coordinate[];
  movement?: Movement;
  seed?: number;
};

/** Simulates a 3 km run east from `TEST_ORIGIN`, a day before the fake clock's start, that the phone left untrimmed. */
export function buildTestActivity({
  route = buildStraightRoute({ start: TEST_ORIGIN, lengthMeters: 3000 }),
  type = 'run',
  movement = type,
  startedAt = Date.parse('2027-01-08T07:00:00Z'),
  seed,
  ...overrides
}: TestActivityOptions = {}): { upload: ActivityUpload; points: TrackPoint[] } {
  const { points, stepCount } = simulateTrackPoints({ route, movement, startedAt, seed });
  const endedAt = points.at(-1)!.recordedAt;
  const upload: ActivityUpload = {
    id: randomUUID(),
    type,
    startedAt,
    endedAt,
    timeZone: 'Europe/Berlin',
    stepCount,
    pointCount: points.length,
    visibleRanges: [{ startIndex: 0, endIndex: points.length - 1 }],
    title: null,
    titleEditedAt: endedAt,
    traceVisibility: 'everyone',
    traceVisibilityEditedAt: endedAt,
    ...overrides,
  };
  return { upload, points };
}

/** Uploads a simulated activity over HTTP and returns the server's copy. */
export function uploadTestActivity({ api }: { api: ApiClient }, options: TestActivityOptions = {}) {
  const { upload, points } = buildTestActivity(options);
  return sendActivity(api, upload, points);
}

export async function listActivities({ api }: { api: ApiClient }): Promise<Activity[]> {
  return (await api.activities.listChanges({})).activities;
}
