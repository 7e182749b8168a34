import { expect } from '@playwright/test';
import { test } from './support/fixtures.ts';

const DOWNLOAD_PATTERN = /^GET \/export$/;

test('an export that does not finish', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/export' });
  const { page } = phone;
  await expect(page.getByText(/^\d+ activities$/)).toBeVisible();
  await captureScreen('export', 'default');
  await phone.setOnline(false);
  await captureScreen('export', 'offline');
  await phone.setOnline(true);

  await phone.failRequests(DOWNLOAD_PATTERN);
  const releaseDownload = await phone.holdRequests(DOWNLOAD_PATTERN);
  const releasePreparation = await phone.holdRequests('/export/prepare');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await captureScreen('export', 'preparing');

  releasePreparation();
  await expect(page.getByText('Packing your data')).toBeVisible();
  await captureScreen('export', 'downloading');

  releaseDownload();
  await expect(page.getByText('The export didn’t finish')).toBeVisible();
  await captureScreen('export', 'error');
});

test('a finished export', async ({ createUser, openPhone, captureScreen }) => {
  const phone = await openPhone(await createUser(), { path: '/account' });
  const { page } = phone;
  async function exportData(): Promise<void> {
    await page.getByRole('button', { name: 'Export my data' }).click();
    await page.getByRole('button', { name: 'Export', exact: true }).click();
    await phone.saveSharedFile();
  }

  await exportData();
  await captureScreen('export', 'ready');
  await page.getByRole('button', { name: 'Done' }).click();

  await phone.failRequests('/me/settings');
  await page.getByRole('button', { name: 'Units and voice' }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await exportData();
  await expect(page.getByText('1 item isn’t included')).toBeVisible();
  await captureScreen('export', 'ready-incomplete');
});
