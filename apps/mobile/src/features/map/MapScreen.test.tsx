import { describe, expect, it } from '@jest/globals';
import { DAY_MS } from '@streetglow/core/clock';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { remountApp, renderApp } from '../../../test/render-app.tsx';
import { storeTestActivity, TEST_ROUTE_START } from '../../../test/test-activities.ts';
import {
  createMapTestApp,
  dragMapTo,
  listPolylineIds,
  pressMap,
  renderGlowingMap,
  TEST_GLOW,
} from '../../../test/test-map.ts';

const DISTANT_POINT = offsetCoordinate(TEST_ROUTE_START, 0, 50_000);

describe('glow', () => {
  it('draws the glow of the selected type', async () => {
    const app = await createMapTestApp();
    app.fakeApi.setHandler('glow.list', ({ type }) => [{ ...TEST_GLOW[0], segmentId: `type=${type}` }]);
    await renderGlowingMap(app);

    await userEvent.press(screen.getByRole('radio', { name: 'Ride' }));

    await waitFor(() => expect(listPolylineIds(app)).toEqual(['glow:type=ride']));
  });

  it('keeps the previous glow while another area loads', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    const response = Promise.withResolvers();
    app.fakeApi.setHandler('glow.list', () => response.promise);

    await dragMapTo(app, DISTANT_POINT);

    expect(listPolylineIds(app)).toEqual(['glow:street']);
    response.resolve([]);
    await waitFor(() => expect(listPolylineIds(app)).toEqual([]));
  });

  it('tells the first user in a town how glow appears', async () => {
    const app = await createMapTestApp();
    app.fakeApi.setHandler('glow.list', () => []);

    await renderApp(app);

    expect(await screen.findByText(/once 3 different people run, walk or ride it/)).toBeVisible();
  });

  it('draws new glow on return to the foreground', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await act(() => app.platform.appLifecycle.setInForeground(false));
    app.fakeApi.setHandler('glow.list', () => [{ ...TEST_GLOW[0], segmentId: 'new' }]);

    await act(() => app.platform.appLifecycle.setInForeground(true));

    await waitFor(() => expect(listPolylineIds(app)).toEqual(['glow:new']));
  });

  it('loads the glow on Retry after a server error', async () => {
    const app = await createMapTestApp();
    app.fakeApi.setError('glow.list', 'INTERNAL_SERVER_ERROR');
    await renderApp(app);
    await screen.findByText('Couldn’t load the glow.');
    app.fakeApi.setHandler('glow.list', () => TEST_GLOW);

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(listPolylineIds(app)).toEqual(['glow:street']));
  });
});

describe('offline', () => {
  it.each([
    [60_000, 'You’re offline. Showing glow from 07:00.'],
    [DAY_MS, 'You’re offline. Showing glow from 9 Jan, 07:00.'],
  ])('shows the last glow and its time after a restart %d ms later', async (elapsedMs, expectedText) => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await act(() => app.platform.connectivity.setOnline(false));
    app.platform.clock.advanceTime(elapsedMs);

    await remountApp(app);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(listPolylineIds(app)).toEqual(['glow:street']);
  });

  it('never presents the glow of one filter as that of another', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await act(() => app.platform.connectivity.setOnline(false));

    await userEvent.press(screen.getByRole('radio', { name: 'Ride' }));

    expect(listPolylineIds(app)).toEqual([]);
  });
});

describe('street selection', () => {
  it.each([
    ['Unter den Linden', 'Unter den Linden'],
    [null, 'Unnamed path'],
  ])('shows the count of a segment named %s', async (name, expectedTitle) => {
    const app = await createMapTestApp();
    const segment = { segmentId: 'street', name, distinctUsers90d: 1148, position: TEST_ROUTE_START };
    app.fakeApi.setHandler('glow.findNearestSegment', () => ({ segment }));
    await renderGlowingMap(app);

    await pressMap(app, offsetCoordinate(TEST_ROUTE_START, 500, 40));

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
    expect(screen.getByLabelText('1,148 different people moved here in the last 90 days')).toBeVisible();
  });

  it('clears the selection on a press beside the glow', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await pressMap(app, TEST_ROUTE_START);
    await screen.findByRole('img', { name: 'Selected street' });

    await pressMap(app, offsetCoordinate(TEST_ROUTE_START, 0, 600));

    expect(screen.queryByRole('img', { name: 'Selected street' })).toBeNull();
  });

  it('says that a count needs a connection', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await act(() => app.platform.connectivity.setOnline(false));

    await pressMap(app, TEST_ROUTE_START);

    expect(await screen.findByText(/Check your connection/)).toBeVisible();
  });
});

describe('layers', () => {
  it.each([
    { buttonNames: [], expectedTopId: /^glow:/ },
    { buttonNames: ['Highlight my activities'], expectedTopId: /^own-trace:/ },
  ])(
    'draws $expectedTopId on top of a popular street after pressing $buttonNames',
    async ({ buttonNames, expectedTopId }) => {
      const app = await createMapTestApp();
      app.fakeApi.setHandler('glow.list', () => [{ ...TEST_GLOW[0], intensity: 1 }]);
      storeTestActivity(app, { hasLocalPoints: false });
      await renderGlowingMap(app);
      for (const name of buttonNames) await pressButton(name);
      expect(listPolylineIds(app).at(-1)).toMatch(expectedTopId);
    },
  );

  it('draws only own routes of the selected type', async () => {
    const app = await createMapTestApp();
    storeTestActivity(app, { type: 'run', hasLocalPoints: false });
    const { activity: ride } = storeTestActivity(app, { type: 'ride', hasLocalPoints: false });
    await renderGlowingMap(app);

    await userEvent.press(screen.getByRole('radio', { name: 'Ride' }));

    expect(listPolylineIds(app)).toEqual(['glow:street', `own-trace:${ride.id}:0`]);
  });

  it.each([
    ['My routes', 'glow:'],
    ['Glow', 'own-trace:'],
  ])('keeps "%s" hidden after a restart', async (layerName, expectedIdPrefix) => {
    const app = await createMapTestApp();
    storeTestActivity(app, { hasLocalPoints: false });
    await renderGlowingMap(app);
    await userEvent.press(screen.getByRole('button', { name: 'Map layers' }));
    await userEvent.press(await screen.findByRole('switch', { name: layerName }));

    await remountApp(app);

    await waitFor(() => expect(listPolylineIds(app)).toEqual([expect.stringContaining(expectedIdPrefix)]));
  });
});

it('opens the Record tab from the Record button', async () => {
  await renderGlowingMap(await createMapTestApp());

  await userEvent.press(screen.getByRole('button', { name: 'Record' }));

  expect(await screen.findByRole('tab', { name: 'Record', selected: true })).toBeVisible();
});
