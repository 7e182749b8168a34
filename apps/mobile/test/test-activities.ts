import type { Activity } from '@streetglow/api/contracts/activities';
import type { ActivityStatistics, TrackPoint } from '@streetglow/core/activity';
import { analyzeActivity } from '@streetglow/core/activity-analysis';
import type { Coordinate } from '@streetglow/core/geometry';
import { computeHiddenCircles } from '@streetglow/core/hidden-circles';
import { buildRoutePreview } from '@streetglow/core/route-preview';
import { computeVisibleRanges } from '@streetglow/core/trimming';
import type { Movement } from '@streetglow/dev/simulation/movement.ts';
import { buildStraightRoute } from '@streetglow/dev/simulation/routes.ts';
import { simulateTrackPoints } from '@streetglow/dev/simulation/track-points.ts';
import { getTrimSettings } from '../src/data/account.ts';
import { notifyLocalChange } from '../src/data/local-data.ts';
import type { UserServices } from '../src/data/services.ts';
import { writeActivity } from '../src/features/activities/local-activities.ts';
import { insertTrackPoints } from '../src/features/activities/local-track-points.ts';

export const TEST_ROUTE_START: Coordinate = { lat: 52.52, lon: 13.404 };

type TestActivityOptions = Partial<Omit<Activity, 'statistics'>> & {
  /** The length of a straight route east from `TEST_ROUTE_START`. With 0, the activity has no points. */
  lengthMeters?: number;
  movement?: Movement;
  statistics?: Partial<ActivityStatistics>;
};

type StorageOptions = { state?: 'finished' | 'saved'; hasLocalPoints?: boolean };

/** Simulates a 3 km run, two hours before the fake clock's start, trimmed with the account's settings. */
export function buildTestActivity(
  services: UserServices,
  {
    lengthMeters = 3000,
    type = 'run',
    movement = type,
    startedAt = Date.parse('2027-01-09T05:00:00Z'),
    statistics,
    ...overrides
  }: TestActivityOptions = {},
): { activity: Activity; points: TrackPoint[] } {
  const route = buildStraightRoute({ start: TEST_ROUTE_START, lengthMeters });
  const simulation = simulateTrackPoints({ route, movement, startedAt, noiseMeters: 0 });
  const points = lengthMeters === 0 ? [] : simulation.points;
  const { stepCount = simulation.stepCount } = overrides;
  const analysis = analyzeActivity({ type, points, stepCount });
  const activity: Activity = {
    id: services.platform.createUuid(),
    type,
    source: 'recorded',
    startedAt,
    endedAt: points.at(-1)?.recordedAt ?? startedAt,
    timeZone: 'UTC',
    title: null,
    titleEditedAt: 0,
    traceVisibility: 'everyone',
    traceVisibilityEditedAt: 0,
    stepCount,
    pointCount: points.length,
    visibleRanges: computeVisibleRanges(analysis, computeHiddenCircles(analysis, getTrimSettings(services))),
    statistics: { ...analysis.statistics, ...statistics },
    routePreview: buildRoutePreview(analysis),
    ...overrides,
  };
  return { activity, points };
}

/** Stores a simulated activity, by default saved, synced and with its points. */
export function storeTestActivity(
  services: UserServices,
  { state = 'saved', hasLocalPoints = true, ...options }: TestActivityOptions & StorageOptions = {},
): { activity: Activity; points: TrackPoint[] } {
  const { database } = services.platform;
  const { activity, points } = buildTestActivity(services, options);
  database.runTransaction(() => {
    writeActivity(services, activity, state);
    if (hasLocalPoints) insertTrackPoints(database, activity.id, points);
  });
  notifyLocalChange(services, 'activities');
  return { activity, points };
}
