import { TRACE_VISIBILITIES, UNVERIFIED_REASONS, type TrackPoint } from '@streetglow/core/activity';
import {
  activityTypeSchema,
  coordinateSchema,
  countSchema,
  createTextSchema,
  defineRoute,
  idSchema,
  timestampSchema,
  type,
} from '../schema.ts';

export const MAX_TITLE_CHARACTERS = 100;
/** A 48-hour activity at one point a second has 172,800 points. */
export const MAX_POINT_COUNT = 500_000;
export const MAX_VISIBLE_RANGE_COUNT = 20_000;
/** About 100 KB of JSON, which a weak connection uploads within the request timeout. */
export const TRACK_POINT_BATCH_SIZE = 500;

export function countBatches(pointCount: number): number {
  return Math.ceil(pointCount / TRACK_POINT_BATCH_SIZE);
}

export function sliceBatch(points: TrackPoint[], batchIndex: number): TrackPoint[] {
  return points.slice(batchIndex * TRACK_POINT_BATCH_SIZE, (batchIndex + 1) * TRACK_POINT_BATCH_SIZE);
}

// The sensor bounds are far beyond plausible values, so that one faulty fix never blocks an upload.
export const trackPointSchema = coordinateSchema.merge({
  recordedAt: timestampSchema,
  accuracyMeters: '0 <= number <= 1000000000 | null',
  speedMetersPerSecond: '0 <= number <= 1000000000 | null',
  elevationMeters: '-1000000000 <= number <= 1000000000 | null',
  cumulativeStepCount: countSchema.or('null'),
  recordingIntervalIndex: countSchema,
});

export const visibleRangesSchema = type({ startIndex: countSchema, endIndex: countSchema })
  .array()
  .atMostLength(MAX_VISIBLE_RANGE_COUNT);

const statisticsSchema = type({
  distanceMeters: 'number',
  movingSeconds: 'number',
  elevationGainMeters: 'number | null',
  signalGapCount: 'number',
  signalGapMeters: 'number',
  verified: 'boolean',
  unverifiedReason: type.enumerated(...UNVERIFIED_REASONS, null),
  unverifiedMeters: 'number',
  bestEfforts: type({ distanceMeters: 'number', durationSeconds: 'number' }).array(),
});

/** Each field keeps the value with the greatest edit time, so a delayed request never restores an older one. */
const activityEditSchema = type({
  title: createTextSchema(MAX_TITLE_CHARACTERS).or('null'),
  titleEditedAt: timestampSchema,
  traceVisibility: type.enumerated(...TRACE_VISIBILITIES),
  traceVisibilityEditedAt: timestampSchema,
});
export type ActivityEdit = typeof activityEditSchema.infer;

const activityUploadSchema = activityEditSchema.merge({
  id: idSchema,
  type: activityTypeSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** An IANA name, or a UTC offset such as `+02:00`. */
  timeZone: createTextSchema(64),
  stepCount: countSchema.or('null'),
  pointCount: countSchema.atMost(MAX_POINT_COUNT),
  /** The points outside every hidden circle. The server can only narrow them. */
  visibleRanges: visibleRangesSchema,
});
export type ActivityUpload = typeof activityUploadSchema.infer;

const activitySchema = activityUploadSchema.merge({
  source: "'recorded' | 'imported'",
  statistics: statisticsSchema,
  /** The whole route, hidden parts included, as simplified encoded polylines. */
  routePreview: 'string[]',
});
export type Activity = typeof activitySchema.infer;

const activityChangesSchema = type({
  activities: activitySchema.array(),
  deletedActivityIds: idSchema.array(),
  lastChangeNumber: countSchema,
  hasMore: 'boolean',
});
export type ActivityChanges = typeof activityChangesSchema.infer;

const activityIdSchema = type({ id: idSchema });
const batchIdSchema = activityIdSchema.merge({ batchIndex: countSchema });

export const activitiesContract = {
  upsertActivity: defineRoute('PUT', '/activities/{id}', 'Start or resume an upload, or edit an activity')
    .errors({ GONE: { message: 'activity was deleted' }, FORBIDDEN: { message: 'id belongs to another user' } })
    .input(activityUploadSchema)
    .output(type({ missingBatchIndexes: 'number[]' })),

  uploadTrackPoints: defineRoute(
    'PUT',
    '/activities/{id}/track-points/{batchIndex}',
    'Upload one batch of points',
  ).input(batchIdSchema.merge({ points: trackPointSchema.array().atMostLength(TRACK_POINT_BATCH_SIZE) })),

  completeUpload: defineRoute('POST', '/activities/{id}/complete', 'Verify, trim and publish an uploaded activity')
    .errors({ CONFLICT: { message: 'track point batches are missing' } })
    .input(activityIdSchema)
    .output(activitySchema),

  listChanges: defineRoute('GET', '/activities', 'List own activities and deletions in the order of their last change')
    .input(type({ afterChangeNumber: countSchema.default(0), limit: '1 <= number.integer <= 200 = 100' }))
    .output(activityChangesSchema),

  getTrackPoints: defineRoute('GET', '/activities/{id}/track-points/{batchIndex}', 'Download one batch of own points')
    .input(batchIdSchema)
    .output(trackPointSchema.array()),

  getPublicTrace: defineRoute('GET', '/activities/{id}/public-trace', 'Get the trimmed line of an own activity')
    .input(activityIdSchema)
    .output(type({ encodedLines: 'string[]', visibleMeters: 'number' })),

  deleteActivity: defineRoute('DELETE', '/activities/{id}', 'Delete an activity for good').input(activityIdSchema),
};
