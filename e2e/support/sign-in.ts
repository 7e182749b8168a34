import { expect, type Page } from '@playwright/test';
import type { TestServer } from './test-server.ts';

export async function requestSignInCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

export async function signInWithEmail(page: Page, server: TestServer, email: string) {
  await requestSignInCode(page, email);
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(server.mailer.getSignInCode(email));
}

export async function submitProfile(page: Page, displayName: string) {
  await page.getByLabel('Name').fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Waits for an Onboarding step, numbered from 1, and presses one of its buttons. */
export async function pressOnboardingButton(page: Page, stepNumber: number, name: string) {
  await expect(page.getByRole('progressbar', { name: `Step ${stepNumber} of 4` })).toBeVisible();
  await page.getByRole('button', { name, exact: true }).click();
}
