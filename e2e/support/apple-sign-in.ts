import type { Page } from '@playwright/test';

export async function answerAppleSheet(page: Page, buttonName: 'Continue' | 'Cancel') {
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();
  await page.getByRole('dialog', { name: 'Apple Account' }).getByRole('button', { name: buttonName }).click();
}
