import { expect } from '@playwright/test';
import { DAY_MS } from '@streetglow/core/clock';
import { openHistoryActivity, renameInHistory } from '../support/history.ts';
import { uploadActivity } from '../support/routes.ts';
import { test } from './support/fixtures.ts';

const LIST_REQUEST = /^GET \/activities$/;
const LONG_TITLE = 'Sunday long run along the Rambla to the lighthouse and back with Ana, Dani and the whole club';

test('history with activities', async ({ user, openPhone, captureScreen }) => {
  const { page } = await openPhone(user, { path: '/history' });
  await expect(page.getByRole('heading', { name: 'Fastest runs' })).toBeVisible();
  await captureScreen('history', 'filled');

  await page.getByRole('radio', { name: 'Walk' }).click();
  await page.getByRole('slider').click();
  await captureScreen('history', 'filtered-earlier-week');

  await page.getByRole('radio', { name: 'All' }).click();
  await page.mouse.wheel(0, 600);
  await captureScreen('history', 'scrolled');
});

test('history sync states and dialogs', async ({ createUser, openPhone, captureScreen }) => {
  const user = await createUser();
  for (const [index, title] of ['First', 'Second', 'Third'].entries()) {
    await uploadActivity(user, { title, startedAt: Date.now() - (index + 1) * DAY_MS });
  }
  const phone = await openPhone(user, { path: '/history', unitSystem: 'imperial' });
  const { page } = phone;
  await page.getByRole('radio', { name: 'Ride' }).click();
  await expect(page.getByText('No rides yet')).toBeVisible();
  await captureScreen('history', 'empty-filter');
  await page.getByRole('radio', { name: 'All' }).click();

  await phone.failRequests(/^PUT \/activities/, 403);
  await renameInHistory(page, 'First', LONG_TITLE);
  await expect(page.getByText('Upload failed')).toBeVisible();
  await phone.holdRequests(/^PUT \/activities/);
  await renameInHistory(page, 'Second', 'Beach and back');
  await renameInHistory(page, 'Third', 'Park loop');
  await captureScreen('history', 'sync-states');

  await page.getByRole('button', { name: 'Options for Park loop' }).click();
  await captureScreen('history', 'menu');
  await page.getByRole('button', { name: 'Delete activity' }).click();
  await expect(page.getByRole('button', { name: 'Delete run' })).toBeVisible();
  await captureScreen('history', 'delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setOnline(false);
  await page.getByText('Offline. Showing what’s on this phone.').scrollIntoViewIfNeeded();
  await captureScreen('history', 'offline');

  await openHistoryActivity(page, LONG_TITLE);
  await expect(page.getByText('Not allowed')).toBeVisible();
  await captureScreen('summary', 'failed-upload');
});

test('history without activities', async ({ createUser, openPhone, captureScreen }) => {
  const phone = await openPhone(await createUser(), { path: '/history' });
  await expect(phone.page.getByText('No activities yet')).toBeVisible();
  await captureScreen('history', 'empty');

  await phone.failRequests(LIST_REQUEST, 503);
  const releaseRequests = await phone.holdRequests(LIST_REQUEST);
  await phone.launchApp('/history');
  await expect(phone.page.getByRole('progressbar', { name: 'Loading your activities' })).toBeVisible();
  await captureScreen('history', 'loading');

  releaseRequests();
  await expect(phone.page.getByText('Couldn’t load your history')).toBeVisible();
  await captureScreen('history', 'error');

  await phone.setOnline(false);
  await expect(phone.page.getByText('No activities yet')).toBeVisible();
  await captureScreen('history', 'empty-offline');
});
