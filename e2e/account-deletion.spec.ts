import { expect } from '@playwright/test';
import { confirmAccountDeletion, deleteAccountOnWeb } from './support/account-deletion.ts';
import { test } from './support/fixtures.ts';
import { startRecording } from './support/recording.ts';
import { uploadActivity } from './support/routes.ts';
import { signInWithEmail, submitProfile } from './support/sign-in.ts';

test('acceptance 11: deleting the account signs out, and signing in again offers a new account', async ({
  user,
  openPhone,
  server,
}) => {
  await uploadActivity(user);
  const { page } = await openPhone(user, { path: '/account' });
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('1 activity', { exact: true })).toBeVisible();

  await confirmAccountDeletion(page);

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(user.api.account.getAccount()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  await signInWithEmail(page, server, user.email);
  await expect(page.getByLabel('Handle')).toHaveValue('');
  await submitProfile(page, 'Noa Silva');
  await expect(page.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeVisible();
  await expect.poll(() => server.context.database.selectFrom('activities').select('id').execute()).toEqual([]);
});

test('deleting the account on the web stops a recording and signs the phone out', async ({
  user,
  openPhone,
  server,
  page,
}) => {
  const phone = await openPhone(user, { path: '/record' });
  await startRecording(phone);

  await deleteAccountOnWeb(page, server, user.email);

  await expect(phone.page.getByText('Your account was deleted.')).toBeVisible();
  await expect.poll(async () => (await phone.getSnapshot()).isRecordingUpdatesActive).toBe(false);
});
