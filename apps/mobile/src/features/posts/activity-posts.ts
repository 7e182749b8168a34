import type { HiddenCircle } from '@streetglow/core/privacy';
import type { UserServices } from '../../data/services.ts';
import { listUploads } from '../../data/uploads.ts';
import { buildPins } from './pins.ts';
import { readActivityPosts } from './post-cache.ts';
import { applyHiddenCircles, isAudienceMissing, type PostDraft } from './post-draft.ts';
import { enqueuePost, enqueuePostDeletion, postUploadHandler } from './post-uploads.ts';

export function deleteActivityPosts(services: UserServices, activityId: string): void {
  for (const draft of listActivityDrafts(services, activityId)) enqueuePostDeletion(services, draft);
}

/** Withdraws the activity's unconfirmed posts inside `circles` from their audience. */
export function hideActivityPosts(services: UserServices, activityId: string, circles: readonly HiddenCircle[]): void {
  for (const draft of listActivityDrafts(services, activityId)) {
    const updatedDraft = applyHiddenCircles(draft, circles);
    if (updatedDraft !== draft && !isAudienceMissing(draft)) enqueuePost(services, updatedDraft);
  }
}

function listActivityDrafts(services: UserServices, activityId: string): PostDraft[] {
  const pins = buildPins(services, readActivityPosts(services, activityId), listUploads(services, postUploadHandler));
  return pins.flatMap(({ draft }) => (draft?.activityId === activityId ? [draft] : []));
}
