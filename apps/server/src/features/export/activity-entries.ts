import { countBatches } from '@streetglow/api/contracts/activities';
import { generateGpxChunks } from '@streetglow/core/gpx';
import type { Database } from '../../infrastructure/database.ts';
import type { ActivityRow } from '../activities/activity-queries.ts';
import { loadTrackPointBatch, loadTrackPoints } from '../activities/track-points.ts';
import { createPagedJsonEntry } from './json-entries.ts';
import type { ZipEntry } from './zip-stream.ts';

const EXPORTED_COLUMNS = [
  'id',
  'type',
  'title',
  'source',
  'startedAt',
  'endedAt',
  'timeZone',
  'traceVisibility',
  'stepCount',
  'pointCount',
  'visibleRanges',
  'statistics',
] as const;

type ExportedColumns = Pick<ActivityRow, (typeof EXPORTED_COLUMNS)[number]>;
type ActivityRecord = ExportedColumns & { gpxFile: string; pointsFile: string };

/** Returns activities.json, and for each activity a GPX file and a JSON file of its raw points. */
export async function listActivityEntries(database: Database, userId: string): Promise<ZipEntry[]> {
  const activities = await database
    .selectFrom('activities')
    .select(EXPORTED_COLUMNS)
    .where('userId', '=', userId)
    .where('statistics', 'is not', null)
    .orderBy('startedAt')
    .orderBy('id')
    .execute();
  const records = activities.map(addFilePaths);
  return [
    createPagedJsonEntry('activities.json', () => records.map((record) => [record])),
    ...records.flatMap((record) => [
      { path: record.gpxFile, generateContent: () => generateGpx(database, record) },
      createPagedJsonEntry(record.pointsFile, () => generatePointPages(database, record)),
    ]),
  ];
}

/** The paths hold no user text, and `index` makes them unique. */
function addFilePaths(activity: ExportedColumns, index: number): ActivityRecord {
  const utcDate = activity.startedAt.toISOString().slice(0, 'YYYY-MM-DD'.length);
  const baseName = `${utcDate}-${activity.type}-${index + 1}`;
  return { ...activity, gpxFile: `activities/${baseName}.gpx`, pointsFile: `points/${baseName}.json` };
}

async function* generateGpx(database: Database, record: ActivityRecord): AsyncGenerator<string> {
  const points = await loadTrackPoints(database, record.id);
  if (points.length !== record.pointCount) throw new Error(`activity ${record.id} was deleted during the export`);
  yield* generateGpxChunks({ ...record, points });
}

async function* generatePointPages(database: Database, { id, pointCount }: ActivityRecord): AsyncGenerator<object[]> {
  for (let batchIndex = 0; batchIndex < countBatches(pointCount); batchIndex++) {
    const points = await loadTrackPointBatch(database, id, batchIndex);
    yield points.map((point) => ({ ...point, recordedAt: new Date(point.recordedAt) }));
  }
}
