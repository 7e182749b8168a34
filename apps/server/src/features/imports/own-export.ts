import { MAX_TITLE_CHARACTERS, visibleRangesSchema } from '@streetglow/api/contracts/activities';
import { activityTypeSchema, countSchema, createTextSchema, timestampSchema, type } from '@streetglow/api/schema';
import type { PointRange } from '@streetglow/core/activity';
import { ActivityFileError } from './parsers/activity-file-error.ts';
import { parseActivityFile } from './parsers/activity-file.ts';
import type { ImportedActivity } from './parsers/imported-activity.ts';
import { timeZoneSchema } from './time-zones.ts';

/** `exportedRanges` holds the visible ranges of an activity from this app's own export, and is otherwise absent. */
export type SourceActivity = ImportedActivity & { exportedRanges?: PointRange[] };

const isoTimeSchema = type('string').pipe((text) => Date.parse(text), timestampSchema);

const exportedActivitySchema = type({
  gpxFile: 'string',
  type: activityTypeSchema,
  title: createTextSchema(MAX_TITLE_CHARACTERS).or('null'),
  startedAt: isoTimeSchema,
  endedAt: isoTimeSchema,
  timeZone: timeZoneSchema,
  stepCount: countSchema.or('null'),
  pointCount: countSchema,
  visibleRanges: visibleRangesSchema,
  statistics: { distanceMeters: '0 <= number <= 1000000000', movingSeconds: countSchema },
});
type ExportedActivity = typeof exportedActivitySchema.infer;

const jsonArraySchema = type('string.json.parse').to('unknown[]');

/** Parses the export's activities.json into records by GPX path. It stops at the first invalid record. */
export function parseExportedActivityList(bytes: Uint8Array): Map<string, ExportedActivity> {
  try {
    const items = jsonArraySchema.assert(new TextDecoder().decode(bytes));
    const records = items.map((item) => exportedActivitySchema.assert(item));
    return new Map(records.map((record) => [record.gpxFile, record]));
  } catch (cause) {
    throw new ActivityFileError('malformed_activity_list', 'activities.json does not match its schema', { cause });
  }
}

/** Takes the points from the GPX file, whose parser streams, and everything that GPX cannot hold from `record`. */
export async function restoreActivity(record: ExportedActivity, gpxBytes: Uint8Array): Promise<SourceActivity> {
  const points = record.pointCount === 0 ? [] : (await parseActivityFile(gpxBytes)).points;
  const startedAt = Math.min(record.startedAt, points[0]?.recordedAt ?? Infinity);
  const isEdited = points.length !== record.pointCount;
  return {
    type: record.type,
    title: record.title,
    timeZone: record.timeZone,
    stepCount: record.stepCount,
    points,
    startedAt,
    endedAt: Math.max(record.endedAt, points.at(-1)?.recordedAt ?? startedAt),
    isOtherSport: false,
    indoorTotals: points.length === 0 ? record.statistics : null,
    // The ranges hold point indexes, which an edit of the GPX file invalidates.
    exportedRanges: isEdited ? undefined : record.visibleRanges,
  };
}
