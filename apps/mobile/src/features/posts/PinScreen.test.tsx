import { beforeEach, describe, expect, it } from '@jest/globals';
import type { Post } from '@streetglow/api/contracts/posts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import {
  buildOwnPost,
  buildPostId,
  buildTestDraft,
  buildTestPost,
  listQueuedDrafts,
  TEST_AUTHOR,
} from '../../../test/test-posts.ts';
import { evictAuthorPosts } from './post-cache.ts';
import { enqueuePost } from './post-uploads.ts';

const PIN_PATH = `/pin/${buildPostId(1)}`;

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

async function renderPost(post: Post): Promise<void> {
  app.fakeApi.setHandler('posts.getPost', () => post);
  await renderApp(app, PIN_PATH);
  await screen.findByText(post.text);
}

it.each([
  ['NOT_FOUND', 'Pin not available'],
  ['INTERNAL_SERVER_ERROR', 'Couldn’t load this pin'],
])('explains the error %s', async (errorCode, expectedTitle) => {
  app.fakeApi.setError('posts.getPost', errorCode);

  await renderApp(app, PIN_PATH);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

describe("another user's pin", () => {
  beforeEach(() => renderPost(buildTestPost()));

  it('shows its activity type and age', () => {
    expect(screen.getByText('On a run · 15 min ago')).toBeOnTheScreen();
  });

  it('disappears on a relationship change without a response from the server', async () => {
    app.fakeApi.setError('posts.getPost', 'SERVICE_UNAVAILABLE');

    await act(() => evictAuthorPosts(app, TEST_AUTHOR.id));

    await waitFor(() => expect(screen.queryByText('Worth the alarm.')).toBeNull());
  });

  it('lets the user block its author', async () => {
    await pressButton('More options');
    await pressButton('Block Lucía');

    await pressButton('Block');

    await waitFor(() => expect(app.fakeApi.getInputs('friends.blockUser')).toEqual([{ userId: TEST_AUTHOR.id }]));
  });
});

describe('an own pin', () => {
  it('shows an edit before it is uploaded', async () => {
    await renderPost(buildOwnPost());
    await pressButton('Edit pin');

    await fireEvent.changeText(await screen.findByLabelText('Note'), 'Edited');
    await pressButton('Save');

    expect(await screen.findByText('Edited')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await renderPost(buildOwnPost());
    await pressButton('More options');
    await pressButton('Delete pin');
    await screen.findByText('Delete this pin?');

    await pressButton('Delete pin');

    expect(listQueuedDrafts(app)).toEqual([null]);
  });

  it('says when it is hidden from others', async () => {
    await renderPost(buildOwnPost({ locationState: 'hidden' }));

    expect(screen.getByText('Hidden from others')).toBeOnTheScreen();
  });
});

it('announces a refusal on any screen', async () => {
  app.fakeApi.setError('posts.upsertPost', 'FORBIDDEN');
  await renderApp(app, '/record');

  await act(() => enqueuePost(app, buildTestDraft()));

  expect(await screen.findByText(/^Your pin didn’t upload/)).toBeOnTheScreen();
});

describe('a refused pin', () => {
  beforeEach(async () => {
    app.fakeApi.setError('posts.upsertPost', 'FORBIDDEN');
    enqueuePost(app, buildTestDraft());
    await app.uploadQueue.processUploads();
    await renderApp(app);
    await pressButton('View the failed pin');
  });

  it('shows the reason', async () => {
    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });

  it('is uploaded by Retry', async () => {
    app.fakeApi.setHandler('posts.upsertPost', () => buildOwnPost());

    await pressButton('Retry');

    await screen.findByRole('button', { name: 'Edit pin' });
    expect(listQueuedDrafts(app)).toEqual([]);
  });

  it('opens with its text on Edit', async () => {
    await pressButton('Edit');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Worth the alarm.');
  });

  it('is deleted by Discard', async () => {
    await pressButton('Discard');

    await pressButton('Discard pin');

    expect(listQueuedDrafts(app)).toEqual([null]);
  });
});
