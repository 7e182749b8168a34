import { expect } from '@playwright/test';
import { DEMO_FRIENDS, getDemoUserId } from '@streetglow/dev/demo/demo-people.ts';
import { renderDemoPhoto } from '@streetglow/dev/demo/demo-photos.ts';
import { test } from './support/fixtures.ts';

const LONG_PROFILE = { displayName: 'Maximiliana Fernández de la Cuadra-Salce', handle: 'maximiliana_fdez_dlc' };

test('friend lists and search', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/account' });
  const { page } = phone;
  await page.getByRole('button', { name: 'Friends 2 new' }).click();
  await expect(page.getByRole('button', { name: 'Accept Felix Weber' })).toBeVisible();
  await captureScreen('friends', 'incoming');

  await page.getByRole('tab', { name: 'Friends' }).click();
  await captureScreen('friends', 'filled');
  await phone.setOnline(false);
  await page.getByRole('tab', { name: 'Outgoing' }).click();
  await captureScreen('friends', 'outgoing-offline');
  await phone.setOnline(true);
  await page.getByRole('tab', { name: 'Friends' }).click();

  const searchField = page.getByRole('searchbox', { name: 'Search by handle' });
  await searchField.fill('ele');
  await expect(page.getByText('Elena Acosta')).toBeVisible();
  await captureScreen('friends', 'search');
  await searchField.fill('nobody');
  await expect(page.getByText('Nobody found')).toBeVisible();
  await captureScreen('friends', 'search-empty');
  await searchField.clear();

  await page.getByRole('button', { name: 'Options for Jon O.' }).click();
  await captureScreen('friends', 'menu');
  await page.getByRole('button', { name: 'Remove friend' }).click();
  await expect(page.getByText('Remove Jon O.?')).toBeVisible();
  await captureScreen('friends', 'remove');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Options for Jon O.' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('Block Jon O.?')).toBeVisible();
  await captureScreen('friends', 'block');
  await page.getByRole('button', { name: 'Block' }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await expect(page.getByText('Blocked Jon O.')).toBeHidden();
  await captureScreen('friends', 'screen-menu');

  await page.getByRole('button', { name: 'Blocked people' }).click();
  await expect(page.getByRole('button', { name: 'Unblock Jon O.' })).toBeVisible();
  await captureScreen('blocked', 'filled');
  await page.getByRole('button', { name: 'Unblock Jon O.' }).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen('blocked', 'empty');
});

test("a friend's profile", async ({ user, server, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/friends' });
  const { page } = phone;
  const restoreRequests = await phone.failRequests('/users/', 503);
  const releaseRequests = await phone.holdRequests('/users/');
  await page.getByText('Mateo R.').click();
  await captureScreen('profile', 'loading');
  releaseRequests();
  await expect(page.getByText('Couldn’t load this profile')).toBeVisible();
  await captureScreen('profile', 'error');

  restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Shared routes' })).toBeVisible();
  await captureScreen('profile', 'friend');

  await page.getByRole('button', { name: 'Yesterday' }).click();
  await phone.getMap();
  await captureScreen('shared-trace', 'filled');

  const friendId = await getDemoUserId(server.context, DEMO_FRIENDS.mateo);
  await user.api.friends.removeFriend({ userId: friendId });
  await expect(page.getByText('Route not available')).toBeVisible();
  await captureScreen('shared-trace', 'unavailable');

  await phone.holdRequests('/users/');
  await phone.launchApp(`/shared-trace?userId=${friendId}`);
  await expect(page.getByRole('progressbar', { name: 'Loading this route' })).toBeVisible();
  await captureScreen('shared-trace', 'loading');
});

test('friends of a new account', async ({ createUser, openPhone, captureScreen }) => {
  const [user, stranger] = [await createUser(), await createUser(LONG_PROFILE)];
  const phone = await openPhone(user, { path: '/account', isOnline: false });
  const { page } = phone;
  await page.getByRole('button', { name: 'Friends' }).click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('friends', 'offline');
  const releaseRequests = await phone.holdRequests('/friends');
  await phone.setOnline(true);
  await captureScreen('friends', 'loading');
  releaseRequests();
  await expect(page.getByText('No friends yet')).toBeVisible();
  await captureScreen('friends', 'empty');

  await page.getByRole('searchbox', { name: 'Search by handle' }).fill('maxi');
  await page.getByText(LONG_PROFILE.displayName).click();
  await expect(page.getByText('For friends only')).toBeVisible();
  await captureScreen('profile', 'stranger');
  await stranger.api.friends.sendRequest({ userId: user.id });
  await expect(page.getByText('sent you a friend request')).toBeVisible();
  await captureScreen('profile', 'request-received');
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('No shared routes yet')).toBeVisible();
  await captureScreen('profile', 'empty');
});

test('editing the profile', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/account', permissions: { camera: 'denied' } });
  const { page } = phone;
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen('edit-profile', 'filled');

  await page.getByRole('button', { name: 'Change photo' }).click();
  await captureScreen('edit-profile', 'photo-menu');

  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen('edit-profile', 'camera-refused');

  await page.getByRole('button', { name: 'Change photo' }).click();
  await phone.pickFiles(page.getByRole('button', { name: 'Choose photo' }), {
    name: 'avatar.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderDemoPhoto({ scene: 'lighthouse', palette: 'sunrise' }),
  });
  await expect(page.getByText('Photo updated')).toBeVisible();
  await page.getByRole('textbox', { name: 'Handle' }).fill('lucia_p');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await captureScreen('edit-profile', 'handle-taken');

  await page.getByRole('button', { name: 'Change photo' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await expect(page.getByText('Remove your photo?')).toBeVisible();
  await captureScreen('edit-profile', 'remove-photo');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await captureScreen('edit-profile', 'discard');
});
