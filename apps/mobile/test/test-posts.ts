import type { Post } from '@streetglow/api/contracts/posts';
import type { FakePlatform } from '@streetglow/dev/fakes/phone/fake-platform.ts';
import type { UserServices } from '../src/data/services.ts';
import { listUploads } from '../src/data/uploads.ts';
import type { PostDraft } from '../src/features/posts/post-draft.ts';
import { postUploadHandler } from '../src/features/posts/post-uploads.ts';
import type { PickedPhoto } from '../src/platform/files.ts';
import { buildTestAccount } from './test-account.ts';
import { TEST_ROUTE_START } from './test-activities.ts';

export function buildPostId(index: number) {
  return `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
}

export const TEST_AUTHOR = {
  id: '00000000-0000-4000-8000-000000000002',
  handle: 'lucia_p',
  displayName: 'Lucía P.',
  avatarKey: null,
};

const SHARED_FIELDS = {
  id: buildPostId(1),
  ...TEST_ROUTE_START,
  activityType: 'run',
  text: 'Worth the alarm.',
  photoKey: null,
  visibility: 'friends',
  createdAt: Date.parse('2027-01-09T06:45:00Z'),
} as const;

const OWNER_FIELDS: NonNullable<Post['ownerFields']> = {
  activityId: null,
  audienceIds: [],
  locationState: 'visible',
  editedAt: 1,
};

/** Builds another user's post, made 15 minutes before the fake clock's start. */
export function buildTestPost(overrides: Partial<Post> = {}): Post {
  return { ...SHARED_FIELDS, author: TEST_AUTHOR, ownerFields: null, ...overrides };
}

export function buildOwnPost(ownerFields: Partial<typeof OWNER_FIELDS> = {}): Post {
  const author = { id: buildTestAccount().id, handle: 'samruns', displayName: 'Sam Vidal', avatarKey: null };
  return buildTestPost({ author, ownerFields: { ...OWNER_FIELDS, ...ownerFields } });
}

export function buildTestDraft(overrides: Partial<PostDraft> = {}): PostDraft {
  return { ...SHARED_FIELDS, ...OWNER_FIELDS, photoFileName: null, isNew: true, ...overrides };
}

export function createPickedPhoto({ fileStore }: FakePlatform, bytes: Uint8Array = new Uint8Array(1)): PickedPhoto {
  return { uri: fileStore.addFile('picked.jpg', new Uint8Array(bytes)), width: 64, height: 48 };
}

/** A null entry is a queued deletion. */
export function listQueuedDrafts(services: UserServices) {
  return listUploads(services, postUploadHandler).map(({ payload }) => payload.draft);
}
