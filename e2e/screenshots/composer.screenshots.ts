import { expect } from '@playwright/test';
import { renderDemoPhoto } from '@streetglow/dev/demo/demo-photos.ts';
import { choosePhoto, openComposerMidRun } from '../support/posts.ts';
import { finishRecording } from '../support/recording.ts';
import { test } from './support/fixtures.ts';

const NOTE = 'Worth the alarm. No wind at all past the lighthouse.';

test('composer during a run', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/record', permissions: { camera: 'denied' } });
  const { page } = phone;
  await openComposerMidRun(phone, 2400);
  await captureScreen('composer', 'empty');

  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen('composer', 'camera-refused');

  await choosePhoto(phone, Buffer.from('not an image'));
  await expect(page.getByText(/isn’t a photo/)).toBeVisible();
  await captureScreen('composer', 'not-a-photo');

  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await choosePhoto(phone, await renderDemoPhoto({ scene: 'skyline', palette: 'sunrise' }));
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await captureScreen('composer', 'filled');

  await page.getByRole('radio', { name: 'Selected people' }).click();
  await page.getByRole('checkbox', { name: /Ana K/ }).click();
  await captureScreen('composer', 'friend-picker');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Current location/ }).click();
  await expect(page.getByRole('button', { name: 'Use this point' })).toBeVisible();
  await captureScreen('composer', 'route-point');
  await page.getByRole('button', { name: 'Use this point' }).click();

  await page.getByRole('textbox', { name: 'Note' }).fill(`${NOTE} `.repeat(10));
  await page.getByText('Too long by 30').scrollIntoViewIfNeeded();
  await captureScreen('composer', 'too-long');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  await captureScreen('composer', 'discard');
});

test('composer near the start, offline', async ({ createUser, openPhone, captureScreen }) => {
  const phone = await openPhone(await createUser(), { path: '/record', isOnline: false });
  const { page } = phone;
  await openComposerMidRun(phone, 300);
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await captureScreen('composer', 'hidden-area');

  await page.getByRole('radio', { name: 'Selected people' }).click();
  await expect(page.getByText('Couldn’t load your friends')).toBeVisible();
  await captureScreen('composer', 'friend-picker-offline');
  await phone.setOnline(true);
  await expect(page.getByText('No friends yet')).toBeVisible();
  await captureScreen('composer', 'friend-picker-empty');
  await page.getByRole('button', { name: 'Done' }).click();

  await phone.setOnline(false);
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await captureScreen('composer', 'hidden-area-choice');
  await page.getByRole('button', { name: /^Post here anyway/ }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await captureScreen('composer', 'posted-offline');

  await finishRecording(phone);
  await page.getByRole('button', { name: /^Add a pin/ }).scrollIntoViewIfNeeded();
  await expect(page.getByText(/^Pin saved/)).toBeHidden();
  await captureScreen('summary', 'pending-pin');
  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen('summary', 'discard-with-pin');
});
