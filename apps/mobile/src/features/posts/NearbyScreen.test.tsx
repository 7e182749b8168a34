import { beforeEach, expect, it } from '@jest/globals';
import type { Post } from '@streetglow/api/contracts/posts';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { act, screen } from '@testing-library/react-native';
import { layOutList } from '../../../test/lay-out-list.ts';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { buildPostId, buildTestDraft, buildTestPost } from '../../../test/test-posts.ts';
import { enqueuePost } from './post-uploads.ts';

const POSITION = { lat: 52.52123, lon: 13.40456 };

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

function buildPostAt(distanceMeters: number): Post {
  const position = offsetCoordinate(POSITION, distanceMeters, 0);
  return buildTestPost({ id: buildPostId(distanceMeters), text: `At ${distanceMeters} m`, ...position });
}

function setPages(firstPage: Post[], secondPage?: Post[]): void {
  app.fakeApi.setHandler('posts.listNearbyPosts', ({ cursor }) =>
    cursor ? { posts: secondPage, nextCursor: null } : { posts: firstPage, nextCursor: secondPage ? '1_1' : null },
  );
}

async function renderNearby(): Promise<void> {
  await renderApp(app, `/nearby?lat=${POSITION.lat}&lon=${POSITION.lon}`);
}

async function renderFeed(): Promise<void> {
  await renderNearby();
  await layOutList('Nearby pins', 120);
}

it('shows the type, age and distance of a pin', async () => {
  setPages([buildPostAt(800)]);
  await renderFeed();

  await act(() => app.platform.location.setPosition(POSITION));

  expect(await screen.findByText('Run · 15 min ago · 800 m away')).toBeOnTheScreen();
});

it('sends only a coarse position', async () => {
  setPages([]);

  await renderNearby();

  await screen.findByText('No pins nearby yet');
  expect(app.fakeApi.getInputs('posts.listNearbyPosts')).toEqual([{ lat: 52.52, lon: 13.4, radius: 5800 }]);
});

it('skips a page of pins beyond 5 km', async () => {
  setPages([buildPostAt(5200)], [buildPostAt(4900)]);

  await renderFeed();

  expect(await screen.findByText('At 4900 m')).toBeOnTheScreen();
  expect(screen.queryByText('At 5200 m')).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  setPages([buildPostAt(100)], [buildPostAt(200)]);

  await renderFeed();

  expect(await screen.findByText('At 200 m')).toBeOnTheScreen();
});

it('shows a queued pin offline', async () => {
  app.platform.connectivity.setOnline(false);
  enqueuePost(app, buildTestDraft());

  await renderFeed();

  expect(await screen.findByText('Saved on device')).toBeOnTheScreen();
});

it('recovers from an error on Retry', async () => {
  await renderNearby();
  await screen.findByText('Couldn’t load pins');
  setPages([]);

  await pressButton('Retry');

  expect(await screen.findByText('No pins nearby yet')).toBeOnTheScreen();
});

it('offers the system settings without the location permission', async () => {
  app.platform.permissions.setStatus('location', 'denied');
  await renderApp(app, '/nearby');

  await pressButton('Open Settings');

  expect(app.platform.permissions.getSettingsOpenCount()).toBe(1);
});
