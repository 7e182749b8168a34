import { expect, type Locator } from '@playwright/test';
import { computeDistanceMeters, offsetCoordinate } from '@streetglow/core/geometry';
import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import { createPermissionStatuses } from '@streetglow/dev/fakes/phone/fake-permissions.ts';
import { test } from './support/fixtures.ts';
import { pressOnboardingButton, signInWithEmail, submitProfile } from './support/sign-in.ts';

async function dragFromCenter(locator: Locator, offset: { x: number; y: number }) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 10 });
  await mouse.up();
}

test('acceptance 2: a fresh account hides 400 m at the start and finish', async ({ openPhone, server }) => {
  const { page } = await openPhone(null);
  await signInWithEmail(page, server, 'noa@example.com');
  await submitProfile(page, 'Noa Silva');
  for (const stepNumber of [1, 2, 3, 4]) await pressOnboardingButton(page, stepNumber, 'Skip');

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();

  await expect(page.getByRole('switch', { name: 'Hide start and finish' })).toBeChecked();
  await expect(page.getByRole('slider', { name: 'Trim distance' })).toHaveAttribute('aria-valuetext', '400 m');
});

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

test('a zone placed by a long-press reaches the server', async ({ user, openPhone }) => {
  const office = offsetCoordinate(DEMO_HOME, 300, 200);
  const phone = await openPhone(user, { path: '/privacy' });
  await phone.page.getByRole('button', { name: 'Add work zone' }).click();
  await expect.poll(async () => (await phone.getMap()).region.lonDelta).toBeLessThan(0.02);

  await phone.longPressMap(office);
  await phone.page.getByRole('button', { name: 'Save zone' }).click();

  await expect.poll(async () => (await user.api.account.getAccount()).zones).toHaveLength(1);
  const { zones } = await user.api.account.getAccount();
  expect(computeDistanceMeters(zones[0]!, office)).toBeLessThan(20);
});

test('a new phone restores the privacy settings at sign-in', async ({ user, openPhone, server }) => {
  await user.api.account.updateSettings({ editedAt: 2, settings: { endTrimMeters: 750 } });
  const { page } = await openPhone(null);

  await signInWithEmail(page, server, user.email);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByRole('slider', { name: 'Trim distance' })).toHaveAttribute('aria-valuetext', '750 m');
});

test('signing out survives a relaunch', async ({ user, openPhone }) => {
  const phone = await openPhone(user, { path: '/account' });
  await phone.page.getByRole('button', { name: 'Sign out' }).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.page.getByLabel('E-mail address')).toBeVisible();

  await phone.launchApp('/account');

  await expect(phone.page.getByLabel('E-mail address')).toBeVisible();
});

test('dragging the trim distance saves the released value', async ({ user, openPhone }) => {
  const { page } = await openPhone(user, { path: '/privacy' });

  await dragFromCenter(page.getByRole('slider', { name: 'Trim distance' }), { x: 170, y: 0 });

  await expect.poll(async () => (await user.api.account.getAccount()).settings.endTrimMeters).toBe(1000);
});

test('dragging a sheet down closes it', async ({ user, openPhone }) => {
  const { page } = await openPhone(user, { path: '/privacy' });
  await page.getByRole('button', { name: 'Default visibility' }).click();

  await dragFromCenter(page.getByRole('heading', { name: 'Who sees new posts?' }), { x: 0, y: 200 });

  await expect(page.getByRole('dialog')).toBeHidden();
});
