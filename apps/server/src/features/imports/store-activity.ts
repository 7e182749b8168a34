import { randomUUID } from 'node:crypto';
import type { ActivityUpload } from '@streetglow/api/contracts/activities';
import type { Database } from '../../infrastructure/database.ts';
import { canStoreActivity } from '../activities/activity-quota.ts';
import { createActivity } from '../activities/activity-uploads.ts';
import { findDuplicateActivityId } from './duplicates.ts';
import type { ImportRow } from './import-queries.ts';
import type { SourceActivity } from './own-export.ts';
import { resolveTimeZone } from './time-zones.ts';

type StorageResult = { status: 'imported' | 'duplicate'; activityId: string } | { status: 'failed'; message: string };

/** Adds `source` unless the user already has it. The caller holds the user's lock, which serializes that check. */
export async function storeActivity(
  transaction: Database,
  importRow: ImportRow,
  source: SourceActivity,
): Promise<StorageResult> {
  const { userId } = importRow;
  // The activities of this app's own export are distinct even where they overlap.
  const excludedImportId = source.exportedRanges ? importRow.id : null;
  const duplicateId = await findDuplicateActivityId(transaction, { userId, excludedImportId }, source);
  if (duplicateId) return { status: 'duplicate', activityId: duplicateId };
  if (!(await canStoreActivity(transaction, userId, source.points.length))) {
    return { status: 'failed', message: 'Your history is full. Delete some activities first.' };
  }

  const upload = buildActivityUpload(importRow, source);
  const activity = await createActivity(transaction, userId, {
    upload,
    points: [...source.points],
    source: 'imported',
  });
  if (source.indoorTotals) {
    const statistics = JSON.stringify({ ...activity.statistics, ...source.indoorTotals });
    await transaction.updateTable('activities').set({ statistics }).where('id', '=', activity.id).execute();
  }
  return { status: 'imported', activityId: activity.id };
}

function buildActivityUpload(importRow: ImportRow, source: SourceActivity): ActivityUpload {
  const pointCount = source.points.length;
  const untrimmedRanges = pointCount === 0 ? [] : [{ startIndex: 0, endIndex: pointCount - 1 }];
  return {
    id: randomUUID(),
    type: source.type,
    startedAt: source.startedAt,
    endedAt: source.endedAt,
    timeZone: resolveTimeZone(source, importRow.timeZone),
    stepCount: source.stepCount,
    pointCount,
    // What an earlier account's zones hid stays hidden.
    visibleRanges: source.exportedRanges ?? untrimmedRanges,
    // With an edit time of 0, any edit on a phone takes precedence, regardless of its clock.
    title: source.title,
    titleEditedAt: 0,
    traceVisibility: importRow.traceVisibility,
    traceVisibilityEditedAt: 0,
  };
}
