import { expect, type Locator } from '@playwright/test';
import { computeDistanceMeters, offsetCoordinate } from '@streetglow/core/geometry';
import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import { buildZoneEdit } from '../apps/server/test/test-zones.ts';
import { test } from './support/fixtures.ts';
import { pressOnboardingButton, signInWithEmail, submitProfile } from './support/sign-in.ts';

async function dragElement(locator: Locator, offset: { x: number; y: number }) {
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

test('a new phone restores the zones and settings at sign-in', async ({ user, openPhone, server }) => {
  await user.api.account.savePrivacyZone(buildZoneEdit({ ...DEMO_HOME, radiusMeters: 600 }));
  await user.api.account.updateSettings({ editedAt: 2, settings: { endTrimMeters: 750 } });
  const { page } = await openPhone(null);

  await signInWithEmail(page, server, user.email);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByRole('slider', { name: 'Trim distance' })).toHaveAttribute('aria-valuetext', '750 m');
  await expect(page.getByText('At least 600 m hidden')).toBeVisible();
});

test('dragging the trim distance saves the released value', async ({ user, openPhone }) => {
  const { page } = await openPhone(user, { path: '/privacy' });

  await dragElement(page.getByRole('slider', { name: 'Trim distance' }), { x: 170, y: 0 });

  await expect.poll(async () => (await user.api.account.getAccount()).settings.endTrimMeters).toBe(1000);
});

test('dragging a sheet down closes it', async ({ user, openPhone }) => {
  const { page } = await openPhone(user, { path: '/privacy' });
  await page.getByRole('button', { name: 'Default visibility' }).click();

  await dragElement(page.getByRole('heading', { name: 'Who sees new pins?' }), { x: 0, y: 200 });

  await expect(page.getByRole('dialog')).toBeHidden();
});
