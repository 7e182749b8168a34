import { randomUUID } from 'node:crypto';
import { createTestImage } from '../../../server/test/test-posts.ts';
import type { TestUser } from '../../../server/test/test-users.ts';
import { readActivityPosts } from '../../src/features/posts/post-cache.ts';
import type { PostDraft } from '../../src/features/posts/post-draft.ts';
import { enqueuePost, enqueuePostDeletion } from '../../src/features/posts/post-uploads.ts';
import type { TestPhone } from '../test-phone.ts';
import { buildTestDraft, listQueuedDrafts } from '../test-posts.ts';
import { selectItem, type UploadModel } from './schedules.ts';

const CHANGES = ['create', 'edit', 'edit', 'edit', 'delete'] as const;
const VISIBILITIES = ['everyone', 'friends', 'only_me'] as const;

/** Few posts get a photo, because encoding one is the most expensive request. */
const MIN_PHOTO_CHOICE = 52;
const photoBytes = new Uint8Array(await createTestImage(8, 8).jpeg().toBuffer());

export function createPostModel(user: TestUser): UploadModel {
  const activityId = randomUUID();
  const postsById = new Map<string, { id: string; visibility: string; hasPhoto: boolean }>();

  function createPost(services: TestPhone, visibility: PostDraft['visibility'], hasPhoto: boolean) {
    const id = randomUUID();
    const photoFileName = hasPhoto ? `${id}.jpg` : null;
    if (photoFileName) services.platform.fileStore.addFile(photoFileName, photoBytes, 'documents');
    postsById.set(id, { id, visibility, hasPhoto });
    enqueuePost(services, buildTestDraft({ id, activityId, visibility, photoFileName }));
  }

  /** Returns the version that the app would open for editing: the queued one, or else the confirmed one. */
  function getDraft(services: TestPhone, postId: string): PostDraft {
    const queuedDraft = listQueuedDrafts(services).find((draft) => draft?.id === postId);
    if (queuedDraft) return queuedDraft;
    const { id, photoKey, ownerFields } = readActivityPosts(services, activityId).find((post) => post.id === postId)!;
    return buildTestDraft({ id, photoKey, ...ownerFields, isNew: false });
  }

  return {
    applyChange(services, choice) {
      const post = selectItem([...postsById.values()], choice);
      const visibility = selectItem(VISIBILITIES, choice);
      switch (post ? selectItem(CHANGES, choice) : 'create') {
        case 'create':
          return createPost(services, visibility, choice >= MIN_PHOTO_CHOICE);
        case 'edit':
          post.visibility = visibility;
          return enqueuePost(services, { ...getDraft(services, post.id), visibility });
        case 'delete':
          postsById.delete(post.id);
          return enqueuePostDeletion(services, getDraft(services, post.id));
      }
    },
    getExpectedState: () => new Set(postsById.values()),
    async loadServerState() {
      const posts = await user.api.posts.listActivityPosts({ activityId });
      return new Set(posts.map(({ id, visibility, photoKey }) => ({ id, visibility, hasPhoto: photoKey !== null })));
    },
  };
}
