import { STATUS_CODES } from 'node:http';
import type { Page, Route } from '@playwright/test';

/** A path prefix such as `/glow`, or a pattern that is tested against the method and path, as in `POST /media`. */
type RequestPattern = string | RegExp;

export type RequestFaults = {
  /** Leaves the matching API requests pending, and returns a function that releases them. */
  holdRequests(pattern: RequestPattern): Promise<() => void>;
  /** Answers the matching API requests with an error status, and returns a function that ends the failure. */
  failRequests(pattern: RequestPattern, status?: number): Promise<() => void>;
};

function matchesPattern(route: Route, pattern: RequestPattern): boolean {
  const { pathname } = new URL(route.request().url());
  if (typeof pattern === 'string') return pathname.startsWith(pattern);
  return pattern.test(`${route.request().method()} ${pathname}`);
}

/** Returns the body of the server's error responses, whose code is the status text in upper snake case. */
function createErrorBody(status: number): object {
  const message = STATUS_CODES[status] ?? 'Unknown';
  return { defined: false, code: message.toUpperCase().replaceAll(' ', '_'), message };
}

export function createRequestFaults(page: Page, apiUrl: string): RequestFaults {
  return {
    async holdRequests(pattern) {
      const { promise: releasePromise, resolve: releaseRequests } = Promise.withResolvers<void>();
      await page.route(`${apiUrl}/**`, async (route) => {
        if (matchesPattern(route, pattern)) await releasePromise;
        await route.fallback();
      });
      return releaseRequests;
    },
    async failRequests(pattern, status = 500) {
      let isFailing = true;
      await page.route(`${apiUrl}/**`, (route) =>
        isFailing && matchesPattern(route, pattern)
          ? route.fulfill({ status, json: createErrorBody(status) })
          : route.fallback(),
      );
      return () => {
        isFailing = false;
      };
    },
  };
}
