import { beforeEach, describe, expect, it } from '@jest/globals';
import { computeDistanceMeters } from '@streetglow/core/geometry';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { storeTestActivity, TEST_ROUTE_START } from '../../../test/test-activities.ts';
import { buildOwnPost, listQueuedDrafts } from '../../../test/test-posts.ts';
import { startRecording } from '../recording/recording-actions.ts';
import { getRecording } from '../recording/recording-state.ts';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

async function renderSummaryWithPost(state: 'finished' | 'saved' = 'saved'): Promise<void> {
  const activityId = storeTestActivity(app, { state }).activity.id;
  app.fakeApi.setHandler('posts.listActivityPosts', () => [buildOwnPost({ activityId })]);
  await renderApp(app, `/activity/${activityId}`);
}

it('lists the posts on the Summary', async () => {
  await renderSummaryWithPost();

  expect(await screen.findByRole('button', { name: /^Worth the alarm/ })).toBeOnTheScreen();
});

it('starts a new post on the visible part of the route', async () => {
  await renderSummaryWithPost();

  await pressButton(/^Add a pin/);
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Halfway');
  await screen.findByRole('button', { name: /into your route/ });
  await pressButton('Post');

  expect(computeDistanceMeters(TEST_ROUTE_START, listQueuedDrafts(app)[0]!)).toBeCloseTo(1500, -3);
});

describe.each([
  { state: 'finished' as const, verb: 'Discard' },
  { state: 'saved' as const, verb: 'Delete' },
])('$verb on the Summary', ({ state, verb }) => {
  it.each([
    { choice: 'Keep its pin', expectedQueue: [] },
    { choice: 'Delete its pin too', expectedQueue: [null] },
  ])('applies the choice "$choice"', async ({ choice, expectedQueue }) => {
    await renderSummaryWithPost(state);
    await pressButton(new RegExp(`^${verb}`));

    await userEvent.press(await screen.findByRole('radio', { name: choice }));
    await userEvent.press(screen.getAllByRole('button', { name: `${verb} run` }).at(-1)!);

    expect(listQueuedDrafts(app)).toEqual(expectedQueue);
  });
});

it.each([
  { choice: 'Discard run, keep its pins', expectedQueue: [] },
  { choice: 'Discard run and its pins', expectedQueue: [null] },
])('applies "$choice" to a recording without distance', async ({ choice, expectedQueue }) => {
  await startRecording(app, 'run');
  app.fakeApi.setHandler('posts.listActivityPosts', ({ activityId }) => [buildOwnPost({ activityId })]);
  await renderApp(app, '/record');
  await pressButton('Hold to finish');

  await pressButton(choice);

  await waitFor(() => expect(getRecording(app)).toBeNull());
  expect(listQueuedDrafts(app)).toEqual(expectedQueue);
});
