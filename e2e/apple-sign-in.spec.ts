import { expect } from '@playwright/test';
import { answerAppleSheet } from './support/apple-sign-in.ts';
import { test } from './support/fixtures.ts';
import { submitProfile } from './support/sign-in.ts';

test('Sign in with Apple prefills the name', async ({ openPhone }) => {
  const { page } = await openPhone(null);

  await answerAppleSheet(page, 'Continue');

  await expect(page.getByLabel('Name')).toHaveValue('Alex Rivera');
});

test('Sign in with Apple finds the same account on a second phone', async ({ openPhone }) => {
  const firstPhone = await openPhone(null, { appleUserId: '001234.alex' });
  await answerAppleSheet(firstPhone.page, 'Continue');
  await submitProfile(firstPhone.page, 'Alex Rivera');
  await expect(firstPhone.page.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeVisible();

  const secondPhone = await openPhone(null, { appleUserId: '001234.alex' });
  await answerAppleSheet(secondPhone.page, 'Continue');

  await expect(secondPhone.page.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeVisible();
});

test('cancelling Sign in with Apple shows no error', async ({ openPhone }) => {
  const { page } = await openPhone(null);

  await answerAppleSheet(page, 'Cancel');

  await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});
