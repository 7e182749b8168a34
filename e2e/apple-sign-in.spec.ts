import { expect } from '@playwright/test';
import { answerAppleSheet } from './support/apple-sign-in.ts';
import { test } from './support/fixtures.ts';

test('Sign in with Apple prefills the name, and finds the same account on a second phone', async ({ openPhone }) => {
  const firstPhone = await openPhone(null, { appleUserId: '001234.alex' });
  await answerAppleSheet(firstPhone.page, 'Continue');
  await expect(firstPhone.page.getByLabel('Name')).toHaveValue('Alex Rivera');
  await firstPhone.page.getByRole('button', { name: 'Continue' }).click();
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
