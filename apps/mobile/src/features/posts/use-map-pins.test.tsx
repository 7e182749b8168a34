import { beforeEach, expect, it } from '@jest/globals';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { renderApp, type TestApp } from '../../../test/render-app.tsx';
import { TEST_ROUTE_START } from '../../../test/test-activities.ts';
import { createMapTestApp } from '../../../test/test-map.ts';
import { buildPostId, buildTestPost } from '../../../test/test-posts.ts';

const MARKER_NAME = 'Pin by Lucía P.';

let app: TestApp;

beforeEach(async () => {
  app = await createMapTestApp();
});

async function renderPinsAt(offsetsMeters: number[]): Promise<void> {
  const posts = offsetsMeters.map((eastMeters, index) =>
    buildTestPost({
      id: buildPostId(index),
      text: `Note ${index}`,
      ...offsetCoordinate(TEST_ROUTE_START, eastMeters, 0),
    }),
  );
  app.fakeApi.setHandler('posts.listAreaPosts', () => posts);
  app.fakeApi.setHandler('posts.listNearbyPosts', () => ({ posts, nextCursor: null }));
  await renderApp(app);
}

it('opens a pin from its marker', async () => {
  await renderPinsAt([0]);

  await pressButton(MARKER_NAME);

  expect(await screen.findByText('Note 0')).toBeOnTheScreen();
});

it('zooms into a cluster until its pins separate', async () => {
  await renderPinsAt([0, 150]);

  await pressButton('2 pins');

  expect(await screen.findAllByRole('button', { name: MARKER_NAME })).toHaveLength(2);
});

it('lists the pins at one position', async () => {
  await renderPinsAt([0, 0]);

  await pressButton('2 pins');

  expect(await screen.findAllByRole('button', { name: /^Note/ })).toHaveLength(2);
});

it('counts the nearby pins in the panel', async () => {
  await renderPinsAt([0, 1000, 5500]);

  expect(await screen.findByRole('button', { name: 'Nearby: 2 pins' })).toBeOnTheScreen();
});

it('hides the markers when the layer is switched off', async () => {
  await renderPinsAt([0]);
  await screen.findByRole('button', { name: MARKER_NAME });

  await pressButton(/layers/i);
  await userEvent.press(await screen.findByRole('switch', { name: /^Pins/ }));

  expect(app.platform.map.getProps().markers).toEqual([]);
});
