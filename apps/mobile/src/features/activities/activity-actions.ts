import type { Activity } from '@streetglow/api/contracts/activities';
import type { TraceVisibility } from '@streetglow/core/activity';
import { computeEditTime } from '../../data/edit-time.ts';
import { notifyLocalChange } from '../../data/local-data.ts';
import type { UserServices } from '../../data/services.ts';
import { enqueueUpload } from '../../data/uploads.ts';
import { activityUploadHandler } from './activity-sync.ts';
import {
  findActivity,
  findActivityState,
  removeActivity,
  replaceWithTombstone,
  writeActivity,
} from './local-activities.ts';

/** Moves a finished activity to the history and queues its upload. */
export function saveActivity(services: UserServices, activityId: string): void {
  changeActivity(services, activityId, (activity) => writeActivity(services, activity, 'saved'));
}

export function setActivityTitle(services: UserServices, activityId: string, title: string | null): void {
  editActivity(services, activityId, (activity) => ({
    title,
    titleEditedAt: computeEditTime(services, activity.titleEditedAt),
  }));
}

export function setTraceVisibility(services: UserServices, activityId: string, traceVisibility: TraceVisibility): void {
  editActivity(services, activityId, (activity) => ({
    traceVisibility,
    traceVisibilityEditedAt: computeEditTime(services, activity.traceVisibilityEditedAt),
  }));
}

/** Discards a finished activity, or deletes a saved one here and on the server. */
export function deleteActivity(services: UserServices, activityId: string): void {
  changeActivity(services, activityId, (activity) => {
    if (findActivityState(services, activityId) === 'saved') replaceWithTombstone(services, activity);
    else removeActivity(services, activityId);
  });
}

function editActivity(
  services: UserServices,
  activityId: string,
  buildChanges: (activity: Activity) => Partial<Activity>,
): void {
  const state = findActivityState(services, activityId) === 'saved' ? 'saved' : 'finished';
  changeActivity(services, activityId, (activity) =>
    writeActivity(services, { ...activity, ...buildChanges(activity) }, state),
  );
}

/** Commits a change together with its upload, so that a crash cannot separate them. */
function changeActivity(services: UserServices, activityId: string, writeChange: (activity: Activity) => void): void {
  const activity = findActivity(services, activityId);
  if (!activity) throw new Error(`activity ${activityId} is neither finished nor saved`);

  services.platform.database.runTransaction(() => {
    writeChange(activity);
    const state = findActivityState(services, activityId);
    if (state === 'saved' || state === 'deleted') {
      enqueueUpload(services, activityUploadHandler, { itemId: activityId, payload: { activityId } });
    }
  });
  notifyLocalChange(services, 'activities');
}
