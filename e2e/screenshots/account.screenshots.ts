import { expect } from '@playwright/test';
import { test } from './support/fixtures.ts';

test('account, units and sign-out', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/account' });
  const { page } = phone;
  await expect(page.getByRole('group', { name: /Activities: [1-9]/ })).toBeVisible();
  await captureScreen('account', 'filled');

  await page.getByText('Cities from GeoNames').scrollIntoViewIfNeeded();
  await captureScreen('account', 'scrolled');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('account', 'sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Units and voice' }).click();
  await captureScreen('units', 'default');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.getByRole('switch', { name: 'Voice updates' }).click();
  await captureScreen('units', 'miles-with-voice');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('2 items aren’t uploaded yet')).toBeVisible();
  await captureScreen('account', 'sign-out-unsynced');
});

test('new account with the longest name', async ({ createUser, openPhone, captureScreen }) => {
  const profile = { displayName: 'María Guadalupe Wolfeschlegelsteinhausen-Fernández', handle: 'maria_guadalupe_runs' };
  const { page } = await openPhone(await createUser(profile), {
    path: '/account',
    permissions: { notifications: 'denied' },
  });
  await expect(page.getByText(profile.displayName)).toBeVisible();
  await captureScreen('account', 'longest-text');
});

test('unknown link', async ({ user, openPhone, captureScreen }) => {
  const { page } = await openPhone(user, { path: '/no-such-screen' });
  await expect(page.getByText('Wrong turn')).toBeVisible();
  await captureScreen('not-found', 'default');
});

test('render error', async ({ user, openPhone, pageErrors, captureScreen }) => {
  const { page } = await openPhone(user, { path: '/account' });
  await expect(page.getByRole('button', { name: 'Privacy' })).toBeVisible();
  // Privacy formats its distances while rendering.
  await page.evaluate(() => {
    Number.prototype.toLocaleString = () => {
      throw new Error('simulated render error');
    };
  });
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('recovery', 'default');

  const reportedErrors = pageErrors.splice(0);
  expect(reportedErrors.filter((error) => !error.includes('simulated render error'))).toEqual([]);
});
