import { expect } from '@playwright/test';
import { DAY_MS } from '@streetglow/core/clock';
import { test } from './support/fixtures.ts';
import { openHistoryActivity, renameInHistory } from './support/history.ts';
import { buildStreetRoute, uploadActivity } from './support/routes.ts';
import { signInWithEmail } from './support/sign-in.ts';

test('a new phone restores the history at sign-in', async ({ user, openPhone, server }) => {
  await uploadActivity(user, { title: 'Park loop' });
  const { page } = await openPhone(null);

  await signInWithEmail(page, server, user.email);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'History' }).click();
  await openHistoryActivity(page, 'Park loop');
  await expect(page.getByRole('group', { name: /^Split to 2 km/ })).toBeVisible();
});

test('an edit and a deletion made offline reach the server', async ({ user, openPhone }) => {
  await uploadActivity(user, { title: 'Park loop' });
  await uploadActivity(user, { title: 'Test run' });
  const phone = await openPhone(user, { path: '/history' });
  await expect(phone.page.getByText('Park loop')).toBeVisible();
  await phone.setOnline(false);

  await renameInHistory(phone.page, 'Park loop', 'Lake loop');
  await phone.page.getByRole('button', { name: 'Options for Test run' }).click();
  await phone.page.getByRole('button', { name: 'Delete activity' }).click();
  await phone.page.getByRole('button', { name: 'Delete run' }).click();
  await phone.setOnline(true);

  await expect.poll(() => user.api.activities.listChanges({})).toMatchObject({ activities: [{ title: 'Lake loop' }] });
});

test('scrolling loads the activities beyond the first page', async ({ user, openPhone }) => {
  const route = buildStreetRoute({ lengthMeters: 100 });
  for (let ageDays = 1; ageDays <= 110; ageDays += 1) {
    await uploadActivity(user, { route, title: `Run ${ageDays}`, startedAt: Date.now() - ageDays * DAY_MS });
  }
  const { page } = await openPhone(user, { path: '/history' });
  await page.getByRole('heading', { name: 'This week' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Run 110')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the empty history leads to the Record tab', async ({ user, openPhone }) => {
  const { page } = await openPhone(user, { path: '/account' });
  await page.getByRole('button', { name: 'History' }).click();

  await page.getByRole('button', { name: 'Record your first' }).click();

  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});
