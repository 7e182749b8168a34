import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { buildTestActivity, storeTestActivity } from '../../../test/test-activities.ts';
import { setFollowedRoute } from './followed-route.ts';

// With real timers, the Record screen's one-second tick can fire outside `act`.
jest.useFakeTimers();

it('follows a past activity', async () => {
  const app = await createTestApp();
  storeTestActivity(app, { title: 'Canal run' });
  await renderApp(app, '/record');
  await pressButton('Route');
  await pressButton(/^Repeat a past activity/);
  await pressButton(/^Canal run/);
  expect(await screen.findByRole('button', { name: 'Route, 3.0 km' })).toBeOnTheScreen();
});

it('shows the route that a Summary chose offline, without the activity’s points', async () => {
  const app = await createTestApp();
  const { activity } = storeTestActivity(app, { hasLocalPoints: false });
  app.platform.connectivity.setOnline(false);
  await renderApp(app, `/activity/${activity.id}`);
  await pressButton('Follow this route');
  expect(await screen.findByRole('button', { name: 'Route, 3.0 km' })).toBeOnTheScreen();
});

it('clears the route', async () => {
  const app = await createTestApp();
  setFollowedRoute(app, buildTestActivity(app).activity.routePreview[0]!);
  await renderApp(app, '/record');
  await pressButton('Route, 3.0 km');
  await pressButton('Clear route');
  expect(await screen.findByRole('button', { name: 'Route' })).toBeOnTheScreen();
});

it('leads a user without past activities to the loops', async () => {
  await renderApp(await createTestApp(), '/record');
  await pressButton('Route');
  await pressButton(/^Repeat a past activity/);
  await pressButton('Find a loop instead');
  expect(await screen.findByRole('heading', { name: 'Loops from here' })).toBeOnTheScreen();
});
