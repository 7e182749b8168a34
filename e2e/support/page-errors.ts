import type { Page } from '@playwright/test';

const MAX_MESSAGE_LENGTH = 1500;

/** Appends the page's uncaught exceptions and `console.error` calls, which include React's warnings, to `errors`. */
export function collectPageErrors(page: Page, errors: string[]): void {
  page.on('pageerror', (error) => errors.push((error.stack || error.message).slice(0, MAX_MESSAGE_LENGTH)));
  page.on('console', (message) => {
    // Chromium's own reports of failed requests have no arguments. The app handles those failures.
    const isFromScript = message.args().length > 0;
    if (message.type() === 'error' && isFromScript) errors.push(message.text().slice(0, MAX_MESSAGE_LENGTH));
  });
}
