import { createFakeConnectivity } from '@streetglow/dev/fakes/phone/fake-connectivity.ts';
import { createFakePlatform } from '@streetglow/dev/fakes/phone/fake-platform.ts';
import { listOwnPosts } from '@streetglow/server/features/posts/post-queries';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestImage } from '../../../../server/test/test-posts.ts';
import { startTestServer } from '../../../../server/test/test-server.ts';
import { createTestUser, type TestUser } from '../../../../server/test/test-users.ts';
import { createConnectedPhone, relaunchPhone } from '../../../test/connected-phone.ts';
import type { TestPhone } from '../../../test/test-phone.ts';
import { buildTestDraft, createPickedPhoto, listQueuedDrafts } from '../../../test/test-posts.ts';
import { buildFix, recordMovement } from '../../../test/test-recording.ts';
import { getAccount, storeAccount } from '../../data/account.ts';
import { endSession } from '../../data/session.ts';
import { listUploads } from '../../data/uploads.ts';
import { deleteLocalPhotos } from '../media/local-photos.ts';
import { finishRecording } from '../recording/finish-recording.ts';
import { startRecording } from '../recording/recording-actions.ts';
import { getRecording } from '../recording/recording-state.ts';
import { deleteActivityPosts } from './activity-posts.ts';
import { attachDraftPhoto, getComposer, setComposer } from './composer/composer-state.ts';
import type { PostDraft } from './post-draft.ts';
import { enqueuePost, enqueuePostDeletion, postUploadHandler } from './post-uploads.ts';
import { startPostSync } from './start-post-sync.ts';

const server = await startTestServer();
const jpeg = await createTestImage().jpeg().toBuffer();
let user: TestUser;
let phone: TestPhone;
let draft: PostDraft;
let shouldDropPostResponses: boolean;

beforeEach(async () => {
  shouldDropPostResponses = false;
  user = await createTestUser(server);
  const connectivity = createFakeConnectivity({ sendRequest });
  phone = await createConnectedPhone(server, user, createFakePlatform({ connectivity }));
  draft = buildTestDraft({ id: phone.platform.createUuid(), activityId: phone.platform.createUuid() });
});

async function sendRequest(url: string, init: RequestInit) {
  const response = await fetch(url, init);
  if (shouldDropPostResponses && url.includes('/posts/')) throw new TypeError('response was dropped');
  return response;
}

async function enqueuePhotoPost(bytes: Uint8Array = jpeg) {
  setComposer(phone, { draft, hasChanges: false, isAtCurrentLocation: true });
  await attachDraftPhoto(phone, createPickedPhoto(phone.platform, bytes));
  enqueuePost(phone, getComposer(phone)!.draft);
  setComposer(phone, null);
}

/** Sends the queue, and returns the user's posts on the server. */
async function syncPosts() {
  phone.platform.connectivity.setOnline(true);
  await phone.uploadQueue.processUploads();
  return listOwnPosts(server.database, user.id);
}

describe('a post written offline', () => {
  beforeEach(() => phone.platform.connectivity.setOnline(false));

  it.each([
    ['emoji', '🏃‍♀️ Sunrise 🌅'],
    ['right-to-left text', 'صباح الخير! בוקר טוב'],
    ['500 characters', '🌅'.repeat(500)],
  ])('arrives with %s unchanged', async (_description, text) => {
    enqueuePost(phone, { ...draft, text });

    expect(await syncPosts()).toMatchObject([{ text }]);
  });

  it('uploads with its photo after a restart and a cleared cache', async () => {
    await enqueuePhotoPost();

    await phone.platform.fileStore.deleteTemporaryFiles();
    phone = relaunchPhone(server, phone.platform);

    expect(await syncPosts()).toMatchObject([{ photoKey: expect.any(String) }]);
  });

  it('is hidden by a zone that the server does not have yet', async () => {
    enqueuePost(phone, draft);
    const zone = { id: draft.id, kind: 'home' as const, lat: draft.lat, lon: draft.lon, radiusMeters: 400 };

    storeAccount(phone, { ...getAccount(phone), zones: [zone] });

    expect(await syncPosts()).toMatchObject([{ ownerFields: { locationState: 'hidden' } }]);
  });

  it('leaves the queue when another phone has deleted it', async () => {
    enqueuePost(phone, draft);
    await user.api.posts.deletePost({ id: draft.id });

    await syncPosts();

    expect(listQueuedDrafts(phone)).toEqual([]);
  });
});

describe('after a lost response', () => {
  beforeEach(async () => {
    shouldDropPostResponses = true;
    await enqueuePhotoPost();
    await phone.uploadQueue.processDueUploads();
    shouldDropPostResponses = false;
  });

  it('the retry leaves only the photo of the post', async () => {
    const [post] = await syncPosts();

    const media = await server.database.selectFrom('media').select('key').where('uploaderId', '=', user.id).execute();
    expect(media).toEqual([{ key: post?.photoKey }]);
  });

  it('deleting the queued post also deletes it on the server', async () => {
    enqueuePostDeletion(phone, draft);

    expect(await syncPosts()).toEqual([]);
  });
});

it('keeps a post whose file is not an image, as failed', async () => {
  await enqueuePhotoPost(new TextEncoder().encode('not an image'));

  await syncPosts();

  expect(listUploads(phone, postUploadHandler)).toMatchObject([
    { state: 'failed', errorCode: 'UNSUPPORTED_MEDIA_TYPE', payload: { draft: { text: 'Worth the alarm.' } } },
  ]);
});

it('stops retrying a post whose photo file is missing', async () => {
  enqueuePost(phone, { ...draft, photoFileName: 'missing.jpg' });

  await syncPosts();

  expect(listUploads(phone, postUploadHandler)).toMatchObject([
    { state: 'failed', errorCode: 'UNPROCESSABLE_CONTENT' },
  ]);
});

it('deletes the uploaded posts of an activity offline, after a restart', async () => {
  enqueuePost(phone, draft);
  await syncPosts();
  phone.platform.connectivity.setOnline(false);
  phone = relaunchPhone(server, phone.platform);

  deleteActivityPosts(phone, draft.activityId!);

  expect(await syncPosts()).toEqual([]);
});

it.each([
  { postMeters: 1500, expectedState: 'visible' },
  { postMeters: 2900, expectedState: 'hidden' },
])(
  'leaves a post at $postMeters m $expectedState when a run finishes at 3000 m',
  async ({ postMeters, expectedState }) => {
    onTestFinished(startPostSync(phone));
    await startRecording(phone, 'run');
    await recordMovement(phone, { seconds: 1000 });
    const { lat, lon } = buildFix(phone, postMeters);
    enqueuePost(phone, { ...draft, lat, lon, activityId: getRecording(phone)!.activityId });
    await syncPosts();

    await finishRecording(phone);

    expect(await syncPosts()).toMatchObject([{ ownerFields: { locationState: expectedState } }]);
  },
);

describe('the file of a queued photo', () => {
  beforeEach(async () => {
    const stopPostSync = startPostSync(phone);
    phone.platform.connectivity.setOnline(false);
    await enqueuePhotoPost();
    return stopPostSync;
  });

  it.each<[string, () => unknown]>([
    ['after its upload', syncPosts],
    ['with its post', () => enqueuePostDeletion(phone, draft)],
    ['by deleteLocalPhotos', () => deleteLocalPhotos(phone)],
  ])('is deleted %s', async (_description, releasePhoto) => {
    await releasePhoto();

    expect(phone.platform.fileStore.listFiles()).toEqual([]);
  });

  it('stays after sign-out', () => {
    endSession(phone);

    expect(phone.platform.fileStore.listFiles()).toHaveLength(1);
  });
});
