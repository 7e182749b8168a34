import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import { renderDemoPhoto } from '@streetglow/dev/demo/demo-photos.ts';
import { createTestPost, uploadTestPhoto } from '../../apps/server/test/test-posts.ts';
import { choosePhoto } from '../support/posts.ts';
import { test } from './support/fixtures.ts';

/** An authenticated photo has no image element until its download ends. */
async function waitForPhotos(page: Page): Promise<void> {
  const photoFrames = page.locator('[role=img][aria-label=Photo]:visible');
  await expect(photoFrames.first()).toBeVisible();
  await expect(photoFrames.filter({ hasNot: page.locator('img[src^=blob]') })).toHaveCount(0);
}

test('pins of friends', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user);
  const { page } = phone;
  await waitForPhotos(page);
  await captureScreen('map', 'pins');
  await page.getByRole('button', { name: '2 pins', exact: true }).first().dispatchEvent('click');
  await waitForPhotos(page);
  await captureScreen('map', 'pins-at-one-spot');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Nearby/ }).click();
  await expect(page.getByText(/^Worth the alarm/)).toBeVisible();
  await waitForPhotos(page);
  await captureScreen('nearby', 'filled');
  await phone.setOnline(false);
  await captureScreen('nearby', 'offline');
  await phone.setOnline(true);

  await page.getByText(/^Worth the alarm/).click();
  await expect(page.getByRole('button', { name: 'Message Lucía' })).toBeVisible();
  await waitForPhotos(page);
  await captureScreen('pin', 'photo');
  await page.getByRole('button', { name: 'View photo' }).click();
  await waitForPhotos(page);
  await captureScreen('pin', 'full-screen-photo');

  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo' });
  await photo.dblclick();
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(1000);
  await captureScreen('pin', 'zoomed-photo');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByText(/^The water fountain/).click();
  await expect(page.getByRole('button', { name: 'Message Mateo' })).toBeVisible();
  await captureScreen('pin', 'note');
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen('pin', 'menu');
});

test('own pin', async ({ user, openPhone, captureScreen }) => {
  const { posts } = await user.api.posts.listNearbyPosts(DEMO_HOME);
  const post = posts.find(({ ownerFields }) => ownerFields)!;
  await user.api.account.savePrivacyZone({ ...post, kind: 'other', radiusMeters: 200, editedAt: Date.now() });
  const phone = await openPhone(user, { path: `/activity/${post.ownerFields?.activityId}` });
  const { page } = phone;
  await page.getByText(post.text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await waitForPhotos(page);
  await captureScreen('summary', 'hidden-pin');

  await page.getByText(post.text).click();
  await expect(page.getByRole('button', { name: 'Move or share it' })).toBeVisible();
  await waitForPhotos(page);
  await captureScreen('pin', 'hidden');
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete pin' }).click();
  await expect(page.getByText('Delete this pin?')).toBeVisible();
  await captureScreen('pin', 'delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Edit pin' }).click();
  await expect(page.getByText('This spot is hidden')).toBeVisible();
  await waitForPhotos(page);
  await captureScreen('composer', 'edit');
  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await choosePhoto(phone, await renderDemoPhoto({ scene: 'lighthouse', palette: 'sunrise' }));
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Move to the visible route/ }).click();
  await expect(page.getByText(/^Others see the old version/)).toBeVisible();
  await captureScreen('pin', 'pending');

  await phone.failRequests(/^POST \/media/, 415);
  await phone.setOnline(true);
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await expect(page.getByText(/^Your pin didn’t upload/)).toBeHidden();
  await captureScreen('pin', 'upload-failed');

  await page.getByRole('button', { name: 'Show on the map' }).click();
  await expect(page.getByRole('button', { name: 'View the failed pin' })).toBeVisible();
  await captureScreen('map', 'failed-pin');
  await phone.setPermission('location', 'denied');
  await page.getByRole('button', { name: /^Nearby/ }).click();
  await expect(page.getByText(/Using the map’s centre/)).toBeVisible();
  await waitForPhotos(page);
  await captureScreen('nearby', 'map-centre');
});

test('pin states', async ({ user, createUser, openPhone, captureScreen }) => {
  const author = await createUser({ displayName: 'Maximiliana Featherstonehaugh-Rodríguez de la Vega' });
  const text = 'The long way round is worth it for the view from the sea wall. '.repeat(8).slice(0, 500);
  const photoKey = await uploadTestPhoto(author);
  const post = await createTestPost(author, { ...DEMO_HOME, text, photoKey, createdAt: Date.now() });
  const phone = await openPhone(user, { path: `/pin/${randomUUID()}`, isOnline: false });
  const { page } = phone;
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('pin', 'offline');

  const restoreRequests = await phone.failRequests('/posts', 503);
  const releaseRequests = await phone.holdRequests('/posts');
  await phone.setOnline(true);
  await captureScreen('pin', 'loading');
  releaseRequests();
  await expect(page.getByText('Couldn’t load this pin')).toBeVisible();
  await captureScreen('pin', 'error');

  restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Pin not available')).toBeVisible();
  await captureScreen('pin', 'unavailable');

  await phone.failRequests('/media');
  await phone.launchApp(`/pin/${post.id}`);
  await expect(page.getByRole('img', { name: 'Photo unavailable' })).toBeVisible();
  await captureScreen('pin', 'longest-text');
  await page.getByRole('button', { name: /^Message/ }).scrollIntoViewIfNeeded();
  await captureScreen('pin', 'scrolled');
});

test('nearby states', async ({ createUser, openPhone, captureScreen }) => {
  const phone = await openPhone(await createUser(), {
    path: '/nearby',
    position: { lat: -34.8, lon: -56.3 },
    permissions: { location: 'undetermined' },
  });
  const { page } = phone;
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen('nearby', 'location-off');

  const restoreRequests = await phone.failRequests('/pins');
  const releaseRequests = await phone.holdRequests('/pins');
  await phone.setPromptResponse('location', 'granted');
  await page.getByRole('button', { name: 'Allow location' }).click();
  await captureScreen('nearby', 'loading');
  releaseRequests();
  await expect(page.getByText('Couldn’t load pins')).toBeVisible();
  await captureScreen('nearby', 'error');

  restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No pins nearby yet')).toBeVisible();
  await captureScreen('nearby', 'empty');
});
