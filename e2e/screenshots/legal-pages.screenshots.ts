import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { confirmAccountDeletion, deleteAccountOnWeb } from '../support/account-deletion.ts';
import { requestSignInCode } from '../support/sign-in.ts';
import { SCREENSHOT_DIRECTORY } from './support/capture-screen.ts';
import { test } from './support/fixtures.ts';

async function capturePage(page: Page, name: string, expectedText: string) {
  await expect(page.getByText(expectedText)).toBeVisible();
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${name}.${page.viewportSize()?.width}.png`),
    fullPage: true,
  });
}

test('legal pages', async ({ page, server, user }) => {
  await page.goto(`${server.url}/privacy`);
  await capturePage(page, 'web-privacy.filled', 'Who sees what');

  await page.goto(`${server.url}/terms`);
  await capturePage(page, 'web-terms.filled', 'Community rules');

  await page.goto(`${server.url}/delete-account`);
  await capturePage(page, 'web-deletion.empty', 'What gets erased');

  await requestSignInCode(page, 'sam@example');
  await capturePage(page, 'web-deletion.invalid-address', 'Enter an e-mail address like');

  await requestSignInCode(page, user.email);
  await capturePage(page, 'web-deletion.code', 'Enter the code we sent');

  await page.getByLabel('Code').fill('4810');
  await confirmAccountDeletion(page);
  await capturePage(page, 'web-deletion.invalid-code', 'Code invalid or expired');

  await deleteAccountOnWeb(page, server, user.email);
  await capturePage(page, 'web-deletion.done', 'it’s now deleted');
});
