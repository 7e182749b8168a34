import { expect, type Page } from '@playwright/test';

export async function openHistoryActivity(page: Page, title: string): Promise<void> {
  await page.getByRole('button').filter({ hasText: title }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function renameInHistory(page: Page, currentTitle: string, newTitle: string): Promise<void> {
  await page.getByRole('button', { name: `Options for ${currentTitle}` }).click();
  await page.getByRole('button', { name: 'Edit title' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await page.getByRole('button', { name: 'Save title' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
