import { hasPostContent, type PostUpload } from '@streetglow/api/contracts/posts';
import { isInsideHiddenCircle } from '@streetglow/core/hidden-circles';
import type { HiddenCircle } from '@streetglow/core/privacy';

/** A version of an own post that the server has not confirmed. */
export type PostDraft = PostUpload & {
  /** A photo in persistent storage. Its upload provides `photoKey`. */
  photoFileName: string | null;
  /** False for an edit of a post that the server has. */
  isNew: boolean;
};

export function hasDraftContent(draft: PostDraft): boolean {
  return draft.photoFileName !== null || hasPostContent(draft);
}

export function isAudienceMissing({ visibility, audienceIds }: PostDraft): boolean {
  return visibility === 'selected' && audienceIds.length === 0;
}

/** Returns a hidden copy of an unconfirmed draft inside `circles`, and otherwise `draft` itself. */
export function applyHiddenCircles(draft: PostDraft, circles: readonly HiddenCircle[]): PostDraft {
  const shouldHide = draft.locationState === 'visible' && isInsideHiddenCircle(draft, circles);
  return shouldHide ? { ...draft, locationState: 'hidden' } : draft;
}
