import { expect, type Page } from '@playwright/test';
import { requestSignInCode } from './sign-in.ts';
import type { TestServer } from './test-server.ts';

/** Works on the app's screen and on the web page. */
export async function confirmAccountDeletion(page: Page) {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

export async function deleteAccountOnWeb(page: Page, server: TestServer, email: string) {
  await page.goto(`${server.url}/delete-account`);
  await requestSignInCode(page, email);
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.getByLabel('Code').fill(server.mailer.getSignInCode(email));
  await confirmAccountDeletion(page);
  await expect(page.getByRole('heading', { name: 'It’s done' })).toBeVisible();
}
