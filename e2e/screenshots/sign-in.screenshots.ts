import { expect } from '@playwright/test';
import { MINUTE_MS } from '@streetglow/core/clock';
import { createPermissionStatuses } from '@streetglow/dev/fakes/phone/fake-permissions.ts';
import { createTestUser } from '../../apps/server/test/test-users.ts';
import { answerAppleSheet } from '../support/apple-sign-in.ts';
import { pressOnboardingButton, requestSignInCode, signInWithEmail, submitProfile } from '../support/sign-in.ts';
import { test } from './support/fixtures.ts';

const EMAIL = 'noa@example.com';

test('e-mail address', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await captureScreen('sign-in', 'empty');

  await requestSignInCode(page, 'noa@example');
  await captureScreen('sign-in', 'invalid-address');

  await phone.setOnline(false);
  await requestSignInCode(page, EMAIL);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await captureScreen('sign-in', 'offline');

  await phone.setOnline(true);
  await phone.failRequests('/auth/send-code', 429);
  const releaseRequests = await phone.holdRequests('/auth/send-code');
  await requestSignInCode(page, EMAIL);
  await captureScreen('sign-in', 'pending');

  releaseRequests();
  await expect(page.getByText('Too many codes requested')).toBeVisible();
  await captureScreen('sign-in', 'rate-limited');
});

test('Sign in with Apple', async ({ openPhone, server, captureScreen }) => {
  const phone = await openPhone(null);
  server.appleServer.setAvailable(false);
  const releaseRequests = await phone.holdRequests(/^POST \/auth\/apple$/);
  await answerAppleSheet(phone.page, 'Continue');
  await captureScreen('sign-in', 'apple-pending');

  releaseRequests();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in', 'apple-error');
});

test('expired session', async ({ user, openPhone, server, captureScreen }) => {
  const phone = await openPhone(user, { path: '/account', isOnline: false });
  await server.context.database.deleteFrom('sessions').where('userId', '=', user.id).execute();
  await phone.setOnline(true);
  await expect(phone.page.getByText('Please sign in again')).toBeVisible();
  await captureScreen('sign-in', 'session-expired');
});

test('code', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await requestSignInCode(page, EMAIL);
  await page.getByLabel('Sign-in code').fill('481');
  await captureScreen('sign-in-code', 'typing');

  await page.getByLabel('Sign-in code').fill('481027');
  await expect(page.getByText('Code invalid or expired')).toBeVisible();
  await phone.advanceTime(MINUTE_MS);
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeVisible();
  await captureScreen('sign-in-code', 'invalid');

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await captureScreen('sign-in-code', 'resent');
});

test('name and handle', async ({ openPhone, server, captureScreen }) => {
  const { page } = await openPhone(null);
  await signInWithEmail(page, server, EMAIL);
  await expect(page.getByLabel('Handle')).toBeVisible();
  await captureScreen('profile-setup', 'empty');

  await submitProfile(page, '');
  await captureScreen('profile-setup', 'invalid');

  await page.getByLabel('Handle').fill('samruns');
  await submitProfile(page, 'Noa Silva');
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await captureScreen('profile-setup', 'handle-taken');
});

test('onboarding with every permission granted', async ({ openPhone, server, captureScreen }) => {
  const { page } = await openPhone(await createTestUser(server), {
    permissions: createPermissionStatuses('undetermined'),
  });
  for (const [stepIndex, state] of ['location', 'motion', 'notifications', 'zones'].entries()) {
    await expect(page.getByRole('progressbar', { name: `Step ${stepIndex + 1} of 4` })).toBeVisible();
    await captureScreen('onboarding', state);
    await page.getByRole('button', { name: /Continue|Set home zone/ }).click();
  }

  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Save zone' }).click();
  await expect(page.getByText('Home is hidden')).toBeVisible();
  await captureScreen('onboarding', 'home-zone-set');
});

test('onboarding with every permission refused', async ({ openPhone, server, captureScreen }) => {
  const phone = await openPhone(await createTestUser(server), { permissions: createPermissionStatuses('denied') });
  const { page } = phone;

  async function captureWarning(title: string, state: string) {
    await expect(page.getByText(title, { exact: true })).toBeVisible();
    await captureScreen('onboarding', state);
  }

  async function changeLocationInSettings(status: 'approximate' | 'granted') {
    await phone.setLocked(true);
    await phone.setPermission('location', status);
    await phone.setLocked(false);
  }

  await pressOnboardingButton(page, 1, 'Continue');
  await captureWarning('Location is off', 'location-refused');
  await changeLocationInSettings('approximate');
  await captureWarning('Precise location is off', 'location-approximate');
  await changeLocationInSettings('granted');
  await captureWarning('Location isn’t on “Always”', 'always-refused');
  await pressOnboardingButton(page, 1, 'Continue anyway');

  await pressOnboardingButton(page, 2, 'Continue');
  await captureWarning('Motion access is off', 'motion-refused');
  await pressOnboardingButton(page, 2, 'Continue anyway');

  await pressOnboardingButton(page, 3, 'Continue');
  await captureWarning('Notifications are off', 'notifications-refused');
});
