import { expect } from '@playwright/test';
import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import { createTestImage, createTestPost } from '../apps/server/test/test-posts.ts';
import { createFriendship } from '../apps/server/test/test-social.ts';
import { test } from './support/fixtures.ts';
import { choosePhoto, openComposerMidRun } from './support/posts.ts';

const NOTE = 'Worth the alarm 🌅 صباح الخير';

function createJpeg(): Promise<Buffer> {
  return createTestImage(640, 480).jpeg().toBuffer();
}

test('acceptance 7: a friend sees a friends-only photo posted mid-run, and a non-friend does not', async ({
  user,
  createUser,
  openPhone,
}) => {
  const [friend, stranger] = [await createUser(), await createUser()];
  await createFriendship(user, friend);
  const phone = await openPhone(user, { path: '/record' });
  await openComposerMidRun(phone);

  await choosePhoto(phone, await createJpeg());
  await phone.page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await phone.page.getByRole('radio', { name: 'Friends' }).click();
  await expect(phone.page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await phone.page.getByRole('button', { name: 'Post', exact: true }).click();

  await expect(phone.page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect.poll(async () => (await user.api.posts.listNearbyPosts(DEMO_HOME)).posts).toHaveLength(1);
  const { lat, lon } = (await user.api.posts.listNearbyPosts(DEMO_HOME)).posts[0]!;
  const position = { lat, lon };

  const { page: friendPage } = await openPhone(friend, { position });
  await friendPage.getByRole('button', { name: `Pin by ${user.displayName}` }).click();
  await expect(friendPage.getByText(NOTE)).toBeVisible();
  await expect(friendPage.getByRole('button', { name: 'View photo' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );

  const { page: strangerPage } = await openPhone(stranger, { position, path: new URL(friendPage.url()).pathname });
  await expect(strangerPage.getByRole('heading', { name: 'Pin not available' })).toBeVisible();
  await strangerPage.getByRole('button', { name: 'Go back' }).click();
  await expect(strangerPage.getByRole('button', { name: 'Nearby: No pins yet' })).toBeVisible();
  await expect(strangerPage.getByRole('button', { name: /^Pin by/ })).toHaveCount(0);
});

test('an offline post survives a restart as a draft and in the queue, and uploads once', async ({
  user,
  openPhone,
}) => {
  const phone = await openPhone(user, { path: '/record', isOnline: false });
  const { page } = phone;
  await openComposerMidRun(phone);
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await choosePhoto(phone, await createJpeg());
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await phone.launchApp();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await phone.launchApp();
  await phone.setOnline(true);

  await expect
    .poll(async () => (await user.api.posts.listNearbyPosts(DEMO_HOME)).posts)
    .toMatchObject([{ text: NOTE, photoKey: expect.any(String) }]);
});

test("a friend's pin leaves the open Map when the friendship ends", async ({ user, createUser, openPhone }) => {
  const friend = await createUser({ displayName: 'Lucía P.' });
  await createFriendship(user, friend);
  await createTestPost(friend, { ...DEMO_HOME, visibility: 'friends', createdAt: Date.now() });
  const phone = await openPhone(user);
  const marker = phone.page.getByRole('button', { name: 'Pin by Lucía P.' });
  await expect(marker).toBeVisible();
  await phone.holdRequests('/pins');

  await friend.api.friends.removeFriend({ userId: user.id });

  await expect(marker).toBeHidden();
});
