import { describe, expect, it } from '@jest/globals';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestApp, remountApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { storeTestActivity, TEST_ROUTE_START } from '../../../test/test-activities.ts';
import { createMapTestApp, dragMapTo, renderGlowingMap } from '../../../test/test-map.ts';

const LONDON = { lat: 51.5, lon: -0.12 };

function pressLocateButton() {
  return userEvent.press(screen.getByRole('button', { name: 'Show my location' }));
}

function waitForPositionWatcher({ platform }: TestApp) {
  return waitFor(() => expect(platform.location.getWatcherCount()).toBe(1));
}

describe('first camera', () => {
  it('moves to the first fix only', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);

    await act(() => app.platform.location.setPosition(LONDON));
    await act(() => app.platform.location.setPosition({ lat: 51.6, lon: -0.12 }));

    expect(app.platform.map.animatedRegions).toMatchObject([LONDON]);
  });

  it('moves on from a first fix that was cached before a journey', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await act(() => app.platform.location.setPosition({ ...TEST_ROUTE_START, recordedAt: 0 }));
    await act(() => app.platform.location.setPosition(LONDON));
    expect(app.platform.map.animatedRegions).toMatchObject([TEST_ROUTE_START, LONDON]);
  });

  it('ignores a first fix that arrives after a drag', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await dragMapTo(app, TEST_ROUTE_START);

    await act(() => app.platform.location.setPosition(LONDON));

    expect(app.platform.map.animatedRegions).toEqual([]);
  });

  it('opens on the last region', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await dragMapTo(app, LONDON);

    await remountApp(app);

    await waitFor(() => expect(app.platform.map.getProps().initialRegion).toMatchObject(LONDON));
  });

  it('opens on the newest activity that has a route', async () => {
    const app = await createTestApp();
    storeTestActivity(app, { startedAt: 1000, hasLocalPoints: false });
    storeTestActivity(app, { lengthMeters: 0 });

    await renderApp(app);

    await waitFor(() => expect(app.platform.map.getProps().initialRegion).toMatchObject(TEST_ROUTE_START));
  });

  it('opens on the home zone without an activity', async () => {
    const home = { ...LONDON, id: '00000000-0000-4000-8000-000000000002', kind: 'home', radiusMeters: 400 } as const;
    const app = await createTestApp({ account: { zones: [home] } });

    await renderApp(app);

    await waitFor(() => expect(app.platform.map.getProps().initialRegion).toMatchObject(LONDON));
  });

  it('leaves the world view when the activities of a new phone arrive', async () => {
    const app = await createTestApp();
    await renderApp(app);
    await screen.findByRole('button', { name: 'Retry' });

    await act(() => storeTestActivity(app, { hasLocalPoints: false }));

    await waitFor(() => expect(app.platform.map.animatedRegions).toMatchObject([TEST_ROUTE_START]));
  });
});

describe('links', () => {
  it('prefers a linked point to the position', async () => {
    const app = await createMapTestApp();
    await renderApp(app, '/?lat=51.5&lon=-0.12');
    await waitForPositionWatcher(app);

    await act(() => app.platform.location.setPosition(TEST_ROUTE_START));

    await screen.findByRole('button', { name: 'Your location' });
    expect(app.platform.map.animatedRegions).toMatchObject([LONDON]);
  });

  it('follows the same link twice', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);

    await act(() => router.navigate({ pathname: '/', params: LONDON }));
    await act(() => router.navigate({ pathname: '/', params: LONDON }));

    await waitFor(() => expect(app.platform.map.animatedRegions).toMatchObject([LONDON, LONDON]));
  });

  it('follows a link from a screen above the tabs', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await act(() => router.push('/units'));

    await act(() => router.dismissTo({ pathname: '/', params: LONDON }));

    await waitFor(() => expect(app.platform.map.animatedRegions).toMatchObject([LONDON]));
    expect(router.canGoBack()).toBe(false);
  });
});

describe('locate button', () => {
  it('asks for the permission, then moves to the position', async () => {
    const app = await createMapTestApp();
    app.platform.permissions.setStatus('location', 'undetermined');
    await renderGlowingMap(app);
    await dragMapTo(app, TEST_ROUTE_START);

    await pressLocateButton();
    await waitForPositionWatcher(app);
    await act(() => app.platform.location.setPosition(LONDON));

    await waitFor(() => expect(app.platform.map.animatedRegions).toMatchObject([LONDON]));
    expect(app.platform.permissions.promptedNames).toEqual(['location']);
  });

  it.each([
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
  ] as const)('offers the settings when the permission is %s', async (status, expectedTitle) => {
    const app = await createMapTestApp();
    app.platform.permissions.setStatus('location', status);
    await renderGlowingMap(app);

    await pressLocateButton();
    await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(app.platform.permissions.getSettingsOpenCount()).toBe(1);
  });

  it('says that the location service is off', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    app.platform.location.setLocationServiceEnabled(false);

    await pressLocateButton();

    expect(await screen.findByText('Location is turned off')).toBeVisible();
  });

  it('reports a provider error', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await pressLocateButton();

    await act(() => app.platform.location.emitWatchError(new Error('provider failed')));

    expect(await screen.findByText('Can’t find your location')).toBeVisible();
  });

  it('shows progress until the first fix', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await pressLocateButton();
    await screen.findByText('Finding your location…');

    await act(() => app.platform.location.setPosition(TEST_ROUTE_START));

    expect(screen.queryByText('Finding your location…')).toBeNull();
  });
});

describe('position watcher', () => {
  it('stops in the background', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await waitForPositionWatcher(app);

    await act(() => app.platform.appLifecycle.setInForeground(false));

    expect(app.platform.location.getWatcherCount()).toBe(0);
  });

  it('stops on another tab', async () => {
    const app = await createMapTestApp();
    await renderGlowingMap(app);
    await waitForPositionWatcher(app);

    await userEvent.press(screen.getByRole('tab', { name: 'Account' }));

    expect(app.platform.location.getWatcherCount()).toBe(0);
  });
});
