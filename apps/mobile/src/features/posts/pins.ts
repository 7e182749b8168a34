import type { Post } from '@streetglow/api/contracts/posts';
import { getAccount } from '../../data/account.ts';
import type { UserServices } from '../../data/services.ts';
import type { Upload } from '../../data/uploads.ts';
import type { PostDraft } from './post-draft.ts';
import type { PostChange } from './post-uploads.ts';

/** A post as the screens show it: the queued version if there is one, and otherwise the server's. */
export type Pin = Omit<Post, 'ownerFields'> & {
  /** The version that an edit starts from. Null for another user's post. */
  draft: PostDraft | null;
  syncState: Upload<unknown>['state'] | 'synced';
  errorCode: string | null;
};

/** Returns one pin per post, newest first, including every queued post. */
export function buildPins(services: UserServices, posts: readonly Post[], uploads: Upload<PostChange>[]): Pin[] {
  const pinsById = new Map(posts.map((post) => [post.id, convertPostToPin(post)]));
  for (const { payload, state, errorCode } of uploads) {
    if (payload.draft) {
      pinsById.set(payload.id, { ...buildOwnPin(services, payload.draft), syncState: state, errorCode });
    } else {
      pinsById.delete(payload.id);
    }
  }
  return [...pinsById.values()].sort((first, second) => second.createdAt - first.createdAt);
}

export function hasPhoto({ photoKey, draft }: Pin): boolean {
  return photoKey !== null || Boolean(draft?.photoFileName);
}

/** True for an own post that its audience cannot see because of its position. */
export function isHiddenFromAudience({ draft }: Pin): boolean {
  return draft?.locationState === 'hidden' && draft.visibility !== 'only_me';
}

function convertPostToPin({ ownerFields, author, ...sharedFields }: Post): Pin {
  const draft = ownerFields && { ...sharedFields, ...ownerFields, photoFileName: null, isNew: false };
  return { ...sharedFields, author, draft, syncState: 'synced', errorCode: null };
}

function buildOwnPin(services: UserServices, draft: PostDraft): Omit<Pin, 'syncState' | 'errorCode'> {
  const { id, handle, displayName, avatarKey } = getAccount(services);
  return { ...draft, author: { id, handle: handle ?? '', displayName: displayName ?? '', avatarKey }, draft };
}
