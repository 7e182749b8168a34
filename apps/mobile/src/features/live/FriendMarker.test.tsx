import { afterEach, describe, expect, it } from '@jest/globals';
import type { LiveLocation } from '@streetglow/api/contracts/live';
import { createFakeConnectivity } from '@streetglow/dev/fakes/phone/fake-connectivity.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createFakeApi } from '../../../test/fake-api.ts';
import { createFakeSocketServer } from '../../../test/fake-socket-server.ts';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { startFriendLocationSync } from './start-friend-location-sync.ts';

const FRIEND = {
  id: '00000000-0000-4000-8000-000000000002',
  handle: 'lucia_p',
  displayName: 'Lucía P.',
  avatarKey: null,
};
const POSITION = { lat: 52.53, lon: 13.41 };
const LOCATION: LiveLocation = { user: FRIEND, activityType: 'run', position: POSITION, ageMs: 0 };
const FRIEND_LINK = `/?friendId=${FRIEND.id}`;

let stopConnection: () => void;
afterEach(() => act(() => stopConnection()));

/** A null `locations` makes the request fail. */
async function renderLiveMap(locations: LiveLocation[] | null = [LOCATION], path = '/') {
  const fakeApi = createFakeApi();
  const socketServer = createFakeSocketServer();
  const connectivity = createFakeConnectivity({
    sendRequest: fakeApi.sendRequest,
    openWebSocket: socketServer.openWebSocket,
  });
  const app = await createTestApp({ platform: { connectivity } });
  if (locations) fakeApi.setHandler('live.listLocations', () => locations);
  startFriendLocationSync(app);
  stopConnection = app.realtime.startConnection();
  await waitFor(() => expect(socketServer.sockets).toHaveLength(1));
  socketServer.acceptSocket();
  await renderApp(app, path);
  return { ...app, fakeApi, socketServer };
}

function findDot() {
  return screen.findByRole('button', { name: /^Lucía P\.:/ });
}

function queryDot() {
  return screen.queryByRole('button', { name: /^Lucía P\.:/ });
}

describe('a dot', () => {
  it.each([
    [25_000, 'Running now'],
    [30_000, 'Running · 30 s ago'],
    [295_000, 'Running · 4 min ago'],
  ])('that is %i ms old says "%s"', async (ageMs, expectedText) => {
    await renderLiveMap([{ ...LOCATION, ageMs }]);
    expect(await findDot()).toHaveAccessibleName(`Lucía P.: ${expectedText}`);
  });

  it('expires after five minutes without any event', async () => {
    const app = await renderLiveMap([{ ...LOCATION, ageMs: 299_500 }]);
    await findDot();
    app.platform.clock.advanceTime(500);
    await waitFor(() => expect(queryDot()).not.toBeOnTheScreen());
  });

  it('disappears at a relationship change even when the refresh fails', async () => {
    const app = await renderLiveMap();
    await findDot();
    app.fakeApi.setError('live.listLocations', 'INTERNAL_SERVER_ERROR');
    await act(() => app.socketServer.emitMessage({ type: 'relationshipChanged', userId: FRIEND.id }));
    await waitFor(() => expect(queryDot()).not.toBeOnTheScreen());
  });

  it('is absent while the position is hidden', async () => {
    await renderLiveMap([{ ...LOCATION, position: null }]);
    await screen.findByText(/1 live$/);
    expect(queryDot()).not.toBeOnTheScreen();
  });

  it('leads to the conversation', async () => {
    const app = await renderLiveMap();
    await pressButton('Lucía P.: Running now');
    await pressButton('Message');
    await waitFor(() => expect(app.fakeApi.getInputs('messages.findThread')).toContainEqual({ userId: FRIEND.id }));
  });
});

describe('"Reconnecting…"', () => {
  it('appears while a friend is live', async () => {
    const app = await renderLiveMap();
    await act(() => app.socketServer.closeSocket());
    expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('is absent while nobody is live', async () => {
    const app = await renderLiveMap([]);
    await act(() => app.socketServer.closeSocket());
    expect(screen.queryByText('Reconnecting…')).not.toBeOnTheScreen();
  });
});

describe('a link to a friend', () => {
  it('centres the map on them', async () => {
    const app = await renderLiveMap([LOCATION], FRIEND_LINK);
    await waitFor(() => expect(app.platform.map.animatedRegions).toMatchObject([POSITION]));
  });

  it('centres the map once a hidden position becomes visible', async () => {
    const app = await renderLiveMap([{ ...LOCATION, position: null }], FRIEND_LINK);
    await screen.findByText('Running · location hidden');
    await act(() => app.socketServer.emitMessage({ type: 'liveLocation', userId: FRIEND.id, location: LOCATION }));
    await waitFor(() => expect(app.platform.map.animatedRegions).toMatchObject([POSITION]));
  });

  it('says that the share has ended', async () => {
    await renderLiveMap([], FRIEND_LINK);
    expect(await screen.findByText('No longer sharing live')).toBeOnTheScreen();
  });

  it('says that the request failed', async () => {
    await renderLiveMap(null, FRIEND_LINK);
    expect(await screen.findByText('Couldn’t load their location')).toBeOnTheScreen();
  });
});

it('returns from a linked Nearby screen to the Map below it', async () => {
  await renderLiveMap([LOCATION], '/nearby?lat=52.5&lon=13.4');
  await pressButton(/Lucía P\. Running now/);
  await screen.findByRole('heading', { name: 'Lucía P.' });
  expect(router.canGoBack()).toBe(false);
});
