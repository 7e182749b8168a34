import { expect } from '@playwright/test';
import { confirmAccountDeletion } from '../support/account-deletion.ts';
import { startRecording } from '../support/recording.ts';
import { test } from './support/fixtures.ts';

test('deleting the account', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/account' });
  const { page } = phone;
  const releaseCounts = await phone.holdRequests('/me/content-counts');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Pins and photos')).toBeVisible();
  await captureScreen('delete-account', 'loading');

  releaseCounts();
  await expect(page.getByText(/^\d+ pins? and/)).toBeVisible();
  await captureScreen('delete-account', 'filled');

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen('delete-account', 'confirmed');

  await phone.setOnline(false);
  await expect(page.getByText('Connect to delete')).toBeVisible();
  await captureScreen('delete-account', 'offline');

  await phone.setOnline(true);
  const restoreRequests = await phone.failRequests('/me/deletion', 503);
  const releaseDeletion = await phone.holdRequests('/me/deletion');
  await confirmAccountDeletion(page);
  await captureScreen('delete-account', 'pending');

  releaseDeletion();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('delete-account', 'error');

  restoreRequests();
  await confirmAccountDeletion(page);
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await captureScreen('sign-in', 'account-deleted');
});

test('leaving an empty account during a recording', async ({ createUser, openPhone, captureScreen }) => {
  const phone = await openPhone(await createUser(), { path: '/record' });
  const { page } = phone;
  await startRecording(phone);
  await page.getByRole('button', { name: 'Minimize' }).click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('You’re still recording')).toBeVisible();
  await captureScreen('account', 'sign-out-recording');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('This also erases your recording.')).toBeVisible();
  await captureScreen('delete-account', 'recording');
});
