import { expect } from '@playwright/test';
import { MINUTE_MS } from '@streetglow/core/clock';
import { LANDMARKS } from '@streetglow/dev/demo/city/landmarks.ts';
import { DEMO_FRIENDS } from '@streetglow/dev/demo/demo-people.ts';
import { buildLiveUpdate, createFriendship } from '../../apps/server/test/test-social.ts';
import { getFriendDot, getLiveShareStatus, getLiveShareSwitch } from '../support/live.ts';
import { startRecording } from '../support/recording.ts';
import { buildStreetRoute } from '../support/routes.ts';
import { test } from './support/fixtures.ts';

test('live: sharing a run', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/record' });
  const { page } = phone;
  await getLiveShareSwitch(phone).click();
  await expect(page.getByText('GPS ready')).toBeVisible();
  await captureScreen('record', 'live-ready');

  await startRecording(phone);
  await getLiveShareStatus(phone, 'Live · hidden here').click();
  await captureScreen('record', 'live-hidden-sheet');
  await getLiveShareSwitch(phone).click();
  await captureScreen('record', 'live-off-sheet');
  await getLiveShareSwitch(phone).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await phone.moveAlongRoute(buildStreetRoute({ lengthMeters: 1300, bearingDegrees: 290 }));
  await expect(getLiveShareStatus(phone, 'Sharing live')).toBeVisible();
  await captureScreen('record', 'live');
  await phone.setOnline(false);
  await expect(getLiveShareStatus(phone, 'Live · offline')).toBeVisible();
  await captureScreen('record', 'live-offline');
  await phone.updateSettings({ isOnline: true, hasGpsSignal: false });
  await phone.standStill(40_000);
  await expect(getLiveShareStatus(phone, 'Live · waiting')).toBeVisible();
  await captureScreen('record', 'live-no-gps');

  await page.getByRole('button', { name: 'Minimize' }).click();
  await expect(getFriendDot(phone, DEMO_FRIENDS.lucia)).toBeVisible();
  await captureScreen('record', 'live-minimized');
});

test('live: friends on the Map', async ({ user, createUser, openPhone, captureScreen, server }) => {
  const phone = await openPhone(user);
  const { page } = phone;
  await expect(getFriendDot(phone, DEMO_FRIENDS.lucia)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Legend/ })).toBeVisible();
  await captureScreen('map', 'live');
  await getFriendDot(phone, DEMO_FRIENDS.lucia).click();
  await captureScreen('map', 'live-selected');

  const rider = await createUser({ displayName: 'María de los Ángeles Fernández-Etcheverry' });
  await createFriendship(user, rider);
  const update = buildLiveUpdate({ activityType: 'ride', position: LANDMARKS.obelisk });
  await rider.api.live.updateShare(update);
  await server.context.database
    .updateTable('liveLocations')
    .set({ updatedAt: new Date(Date.now() - 2 * MINUTE_MS) })
    .where('userId', '=', rider.id)
    .execute();
  await page.routeWebSocket(/\/realtime$/, (socket) => socket.close());
  await phone.launchApp();
  await page.getByRole('button', { name: /^Nearby: .*2 live$/ }).click();
  await expect(page.getByText('Riding · 2 min ago')).toBeVisible();
  await captureScreen('nearby', 'live');
  await page.getByText(/^Riding · /).click();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await captureScreen('map', 'live-stale-reconnecting');

  async function refreshByUnlocking() {
    await phone.setLocked(true);
    await phone.setLocked(false);
  }
  await rider.api.live.updateShare({ ...update, position: null });
  await refreshByUnlocking();
  await expect(page.getByText('Riding · location hidden')).toBeVisible();
  await captureScreen('map', 'live-hidden');
  await rider.api.live.endShare(update);
  await refreshByUnlocking();
  await expect(page.getByText('No longer sharing live')).toBeVisible();
  await captureScreen('map', 'live-ended');
  await phone.failRequests('/live-locations');
  await refreshByUnlocking();
  await expect(page.getByText('Couldn’t load their location')).toBeVisible();
  await captureScreen('map', 'live-error');
});
