import type { Post } from '@streetglow/api/contracts/posts';
import { computeZoneCircles } from '@streetglow/core/hidden-circles';
import { getTrimSettings } from '../../data/account.ts';
import { computeEditTime } from '../../data/edit-time.ts';
import { getErrorCode, isPermanentError, logBackgroundError } from '../../data/errors.ts';
import { isSignedIn, type UserServices } from '../../data/services.ts';
import { cancelUpload, enqueueUpload, type UploadHandler } from '../../data/uploads.ts';
import { toastAtom } from '../../ui/toast.ts';
import { uploadPhoto } from '../media/upload-photo.ts';
import { storeConfirmedPost } from './post-cache.ts';
import { applyHiddenCircles, type PostDraft } from './post-draft.ts';

/** The pending state of one post. A null `draft` deletes it. */
export type PostChange = { id: string; activityId: string | null; draft: PostDraft | null };

const REFUSAL_MESSAGE = 'Your pin didn’t upload. Open it from the Map.';

export const postUploadHandler: UploadHandler<PostChange> = {
  kind: 'post',
  async sendItem(services, change) {
    try {
      await sendChange(services, change);
    } catch (error) {
      // The Composer has closed by now, so no screen may be showing the post.
      if (isPermanentError(error)) services.store.set(toastAtom, { message: REFUSAL_MESSAGE, tone: 'danger' });
      throw error;
    }
  },
};

export function enqueuePost(services: UserServices, draft: PostDraft): void {
  const { id, activityId } = draft;
  const editedAt = computeEditTime(services, draft.editedAt);
  enqueueUpload(services, postUploadHandler, {
    itemId: id,
    payload: { id, activityId, draft: { ...draft, editedAt } },
  });
}

/** Also for a post that is still queued, because the server may have received it. */
export function enqueuePostDeletion(services: UserServices, { id, activityId }: PostDraft): void {
  enqueueUpload(services, postUploadHandler, { itemId: id, payload: { id, activityId, draft: null } });
}

/** Drops a refused version: a new post is deleted, and an edited one returns to the server's version. */
export function discardPostChange(services: UserServices, draft: PostDraft): void {
  if (draft.isNew) enqueuePostDeletion(services, draft);
  else cancelUpload(services, postUploadHandler, draft.id);
}

async function sendChange(services: UserServices, change: PostChange): Promise<void> {
  if (!change.draft) await services.api.posts.deletePost({ id: change.id });
  const post = change.draft && (await sendDraft(services, change.draft));
  // The query cache is shared between sign-ins.
  if (isSignedIn(services)) await storeConfirmedPost(services, change, post);
}

/** Returns the server's version, or null when the post was deleted elsewhere. */
async function sendDraft(services: UserServices, draft: PostDraft): Promise<Post | null> {
  if (!draft.photoFileName) return upsertPost(services, draft);

  const photoKey = await uploadPhoto(services, services.platform.fileStore.getFileUri(draft.photoFileName));
  const post = await upsertPost(services, { ...draft, photoKey });
  // After a lost response, the server keeps the photo of the first attempt.
  if (post?.photoKey !== photoKey) await services.api.media.deleteMedia({ key: photoKey }).catch(logBackgroundError);
  return post;
}

async function upsertPost(services: UserServices, draft: PostDraft): Promise<Post | null> {
  // A zone that was added since the post was written may still be in the queue, so the server cannot apply it yet.
  const upload = applyHiddenCircles(draft, computeZoneCircles(getTrimSettings(services)));
  try {
    return await services.api.posts.upsertPost(upload);
  } catch (error) {
    if (getErrorCode(error) !== 'GONE') throw error;
    return null;
  }
}
