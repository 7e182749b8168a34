import { authenticatedProcedures } from '../../infrastructure/procedures.ts';
import { deleteActivity } from './activity-deletion.ts';
import { getOwnActivity, getPublicTrace, listActivityChanges } from './activity-queries.ts';
import { completeUpload, uploadTrackPoints, upsertActivity } from './activity-uploads.ts';
import { loadTrackPointBatch } from './track-points.ts';

const procedures = authenticatedProcedures.activities;

export const activitiesRouter = {
  upsertActivity: procedures.upsertActivity.handler(({ context, input }) =>
    upsertActivity(context, context.userId, input),
  ),

  uploadTrackPoints: procedures.uploadTrackPoints.handler(({ context: { database, userId }, input }) =>
    uploadTrackPoints(database, userId, input),
  ),

  completeUpload: procedures.completeUpload.handler(({ context: { database, userId }, input }) =>
    completeUpload(database, userId, input.id),
  ),

  listChanges: procedures.listChanges.handler(({ context: { database, userId }, input }) =>
    listActivityChanges(database, userId, input),
  ),

  getTrackPoints: procedures.getTrackPoints.handler(async ({ context: { database, userId }, input }) => {
    const activity = await getOwnActivity(database, userId, input.id);
    return loadTrackPointBatch(database, activity.id, input.batchIndex);
  }),

  getPublicTrace: procedures.getPublicTrace.handler(async ({ context: { database, userId }, input }) => {
    const activity = await getOwnActivity(database, userId, input.id);
    return getPublicTrace(database, activity.id);
  }),

  deleteActivity: procedures.deleteActivity.handler(({ context: { database, userId }, input }) =>
    deleteActivity(database, userId, input.id),
  ),
};
