import { expect } from '@playwright/test';
import { computeDistanceMeters } from '@streetglow/core/geometry';
import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import { test } from './support/fixtures.ts';
import { collectPageErrors } from './support/page-errors.ts';

test.describe('the panel', () => {
  test.use({ viewport: { width: 1360, height: 900 } });

  test.beforeEach(async ({ server, page, pageErrors }) => {
    collectPageErrors(page, pageErrors);
    await page.goto(server.previewUrl);
    await page.getByRole('region', { name: 'Movement' }).waitFor({ timeout: 60_000 });
  });

  test('shows the sign-in code that the server sent', async ({ page, server }) => {
    const emailField = page.frameLocator('iframe').getByRole('textbox');
    await emailField.fill('ana@example.com');

    await emailField.press('Enter');

    const displayedCode = await page.getByLabel('Code for ana@example.com').textContent();
    expect(displayedCode).toBe(server.mailer.getSignInCode('ana@example.com'));
  });

  test('moves the phone once a movement is selected', async ({ page }) => {
    const getPosition = () => page.evaluate(() => frames[0]!.window.phoneControls!.getSnapshot().position);

    await page.getByRole('button', { name: 'Ride' }).click();

    await expect.poll(async () => computeDistanceMeters(await getPosition(), DEMO_HOME)).toBeGreaterThan(15);
  });
});

test('the mouse wheel zooms the map', async ({ user, openPhone }) => {
  const phone = await openPhone(user);
  await expect.poll(async () => (await phone.getMap()).region.lonDelta).toBeLessThan(1);
  const { region: initialRegion } = await phone.getMap();

  await phone.page.mouse.move(100, 300);
  await phone.page.mouse.wheel(0, -600);

  await expect.poll(async () => (await phone.getMap()).region.lonDelta).toBeLessThan(initialRegion.lonDelta * 0.9);
});
