import { describe, expect, it, jest } from '@jest/globals';
import { encodePolyline } from '@streetglow/core/polyline';
import { buildLoopRoute } from '@streetglow/dev/simulation/routes.ts';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { renderApp, type TestApp } from '../../../test/render-app.tsx';
import { createMapTestApp, dragMapTo, renderGlowingMap } from '../../../test/test-map.ts';
import { updateSetting } from '../../data/account.ts';
import { followedRouteAtom } from '../route-following/followed-route.ts';

const START = { lat: 52.5, lon: 13.4 };
const OTHER_POINT = { lat: 48.85, lon: 2.35 };
const LOOPS = [
  { lengthMeters: 5100, popularShare: 0.86 },
  { lengthMeters: 4900, popularShare: 0 },
].map((loop) => ({ ...loop, geometry: encodePolyline(buildLoopRoute({ start: START, ...loop })) }));

async function createLoopsApp() {
  const app = await createMapTestApp();
  app.fakeApi.setHandler('loops.search', () => ({ hasStreetData: true, loops: LOOPS }));
  return app;
}

async function renderLoops(arrange?: (app: TestApp) => void) {
  const app = await createLoopsApp();
  arrange?.(app);
  await renderApp(app, `/loops?lat=${START.lat}&lon=${START.lon}`);
  await screen.findByRole('heading', { name: 'Loops from here' });
  return app;
}

async function pressRadio(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function expectLastRequest({ fakeApi }: TestApp, expectedFields: Record<string, unknown>) {
  await waitFor(() => expect(fakeApi.getInputs('loops.search').at(-1)).toMatchObject(expectedFields));
  await screen.findByRole('radio', { name: /^Loop 1/ });
}

describe('results', () => {
  it.each(['Loop 1, 5.1 km, 86% popular', 'Loop 2, 4.9 km, Quiet streets'])('include "%s"', async (name) => {
    await renderLoops();
    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  });

  it('lead to Record with the selected loop', async () => {
    await renderLoops();
    await pressRadio(/^Loop 2/);
    await pressButton('Follow this loop');
    expect(await screen.findByRole('button', { name: 'Route, 4.9 km' })).toBeOnTheScreen();
  });

  it('report a loop that a full disk cannot store', async () => {
    const app = await renderLoops();
    await pressRadio(/^Loop 1/);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    app.platform.database.setReadOnly(true);
    await pressButton('Follow this loop');
    await screen.findByText(/couldn’t store this change/);
    expect(app.store.get(followedRouteAtom)).toBeNull();
  });
});

describe('the request', () => {
  it('uses a preset in miles', async () => {
    const app = await renderLoops((services) => updateSetting(services, 'unitSystem', 'imperial'));
    await pressRadio('6 mi');
    await expectLastRequest(app, { distanceMeters: 9656 });
  });

  it('uses a longer default for a ride', async () => {
    const app = await renderLoops();
    await pressRadio('Ride');
    await expectLastRequest(app, { type: 'ride', distanceMeters: 20_000 });
  });

  it('uses a custom distance', async () => {
    const app = await renderLoops();
    await pressRadio('Custom');
    await pressButton('0.5 km longer');
    await pressButton('Find loops');
    await expectLastRequest(app, { distanceMeters: 5500 });
  });
});

describe('the start', () => {
  it('is the first fix, whatever follows', async () => {
    const app = await createLoopsApp();
    await renderApp(app, '/loops');
    await waitFor(() => expect(app.platform.location.getWatcherCount()).toBe(1));
    await act(() => app.platform.location.setPosition(START));
    await act(() => app.platform.location.setPosition(OTHER_POINT));
    await screen.findByRole('radio', { name: /^Loop 1/ });
    expect(app.fakeApi.getInputs('loops.search')).toEqual([{ start: START, type: 'run', distanceMeters: 5000 }]);
  });

  it('is a long-pressed point of the Map', async () => {
    const app = await createLoopsApp();
    await renderGlowingMap(app);
    await act(() => app.platform.map.getProps().onLongPress?.(OTHER_POINT));
    await expectLastRequest(app, { start: OTHER_POINT });
  });

  it('is the centre of a Map that shows another city', async () => {
    const app = await createLoopsApp();
    await renderGlowingMap(app);
    await dragMapTo(app, OTHER_POINT);
    await pressButton('Loops');
    await expectLastRequest(app, { start: OTHER_POINT });
  });

  it('can be the map’s centre when location is refused', async () => {
    const app = await createLoopsApp();
    app.platform.permissions.setStatus('location', 'denied');
    await renderApp(app, '/loops');
    await screen.findByText('Location access is off');
    await dragMapTo(app, OTHER_POINT);
    await pressButton(/^Start here/);
    await expectLastRequest(app, { start: OTHER_POINT });
  });
});

describe('without loops', () => {
  it.each<[string, (app: TestApp) => void]>([
    [
      'No street map here yet',
      ({ fakeApi }) => fakeApi.setHandler('loops.search', () => ({ hasStreetData: false, loops: [] })),
    ],
    [
      'No loop of that length',
      ({ fakeApi }) => fakeApi.setHandler('loops.search', () => ({ hasStreetData: true, loops: [] })),
    ],
    ['Couldn’t find loops', ({ fakeApi }) => fakeApi.setError('loops.search', 'INTERNAL_SERVER_ERROR')],
    ['You’re offline', ({ platform }) => platform.connectivity.setOnline(false)],
  ])('the screen says "%s"', async (expectedText, arrange) => {
    await renderLoops(arrange);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('the screen searches again when the connection returns', async () => {
    const app = await renderLoops(({ platform }) => platform.connectivity.setOnline(false));
    await screen.findByText('You’re offline');
    await act(() => app.platform.connectivity.setOnline(true));
    expect(await screen.findByRole('radio', { name: /^Loop 1/ })).toBeChecked();
  });
});
