import { expect } from '@playwright/test';
import { createPermissionStatuses } from '@streetglow/dev/fakes/phone/fake-permissions.ts';
import { test } from './support/fixtures.ts';
import { pressOnboardingButton, signInWithEmail, submitProfile } from './support/sign-in.ts';

test('a new user signs up, grants each permission and hides their home', async ({ openPhone, server }) => {
  const { page } = await openPhone(null, { permissions: createPermissionStatuses('undetermined') });
  await signInWithEmail(page, server, 'noa@example.com');
  await submitProfile(page, 'Noa Silva');

  for (const stepNumber of [1, 2, 3]) await pressOnboardingButton(page, stepNumber, 'Continue');
  await pressOnboardingButton(page, 4, 'Set home zone');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Save zone' }).click();
  await pressOnboardingButton(page, 4, 'Open the map');

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('@noasilva')).toBeVisible();
  await expect(page.getByText('Home, start and finish hidden')).toBeVisible();
});

test('signing out survives a relaunch', async ({ user, openPhone }) => {
  const phone = await openPhone(user, { path: '/account' });
  await phone.page.getByRole('button', { name: 'Sign out' }).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.page.getByLabel('E-mail address')).toBeVisible();

  await phone.launchApp('/account');

  await expect(phone.page.getByLabel('E-mail address')).toBeVisible();
});
