import type { TrackPoint } from '@streetglow/core/activity';
import type { ApiClient } from './client.ts';
import { sliceBatch, type Activity, type ActivityUpload } from './contracts/activities.ts';

/** Uploads whatever the server lacks of an activity. Calling it again resumes an interrupted upload or sends edits. */
export async function sendActivity(api: ApiClient, upload: ActivityUpload, points: TrackPoint[]): Promise<Activity> {
  const { missingBatchIndexes } = await api.activities.upsertActivity(upload);
  for (const batchIndex of missingBatchIndexes) {
    await api.activities.uploadTrackPoints({ id: upload.id, batchIndex, points: sliceBatch(points, batchIndex) });
  }
  return api.activities.completeUpload({ id: upload.id });
}
