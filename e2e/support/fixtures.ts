import { test as baseTest, expect } from '@playwright/test';
import { getCityRouteGenerator } from '@streetglow/dev/demo/city/street-routes.ts';
import { importDemoCity } from '@streetglow/dev/demo/import-demo-city.ts';
import { runWithServer } from '@streetglow/dev/demo/seed-target.ts';
import { createPermissionStatuses, type PermissionStatuses } from '@streetglow/dev/fakes/phone/fake-permissions.ts';
import type { PhoneSetup, PhoneState } from '@streetglow/dev/preview/phone/phone-controls.ts';
import { signInUser } from '@streetglow/server/features/auth/sessions';
import type { ServerSettings } from '@streetglow/server/infrastructure/context';
import { createTestUser, type TestUser } from '../../apps/server/test/test-users.ts';
import { collectPageErrors } from './page-errors.ts';
import { createPhone, type Phone } from './phone.ts';
import { prepareTemplate, type Template } from './template-database.ts';
import { startTestServer, type TestServer } from './test-server.ts';

type PhoneOptions = Partial<Omit<PhoneState, 'permissions'>> & {
  /** The route at which the app starts. */
  path?: string;
  /** Unlisted permissions are granted. */
  permissions?: Partial<PermissionStatuses>;
};

type TestFixtures = {
  serverSettings: Partial<ServerSettings>;
  hasBaseMap: boolean;
  server: TestServer;
  /** The test fails unless this is empty at its end. */
  pageErrors: string[];
  /** Creates an onboarded user with a typed API client. */
  createUser: (profile?: { handle?: string; displayName?: string }) => Promise<TestUser>;
  /** Launches the app on a new phone, signed in as `user` or signed out. */
  openPhone: (user: { id: string } | null, options?: PhoneOptions) => Promise<Phone>;
  user: TestUser;
};

export const test = baseTest.extend<TestFixtures, { template: Template }>({
  serverSettings: [{}, { option: true }],
  hasBaseMap: [false, { option: true }],

  template: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      await provideFixture(
        await prepareTemplate({
          name: 'city',
          inputPatterns: ['dev/demo/city/city-*.ts', 'dev/demo/{demo-constants,import-demo-city}.ts'],
          seedData: (target) => runWithServer(target, importDemoCity),
        }),
      );
    },
    { scope: 'worker', timeout: 0 },
  ],

  async server({ template, serverSettings, hasBaseMap }, provideFixture) {
    // The first call blocks this process for seconds, which would time out requests to a running server.
    getCityRouteGenerator();
    await using server = await startTestServer({ template, settings: serverSettings, hasBaseMap });
    await provideFixture(server);
  },

  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async pageErrors({}, provideFixture) {
    const errors: string[] = [];
    await provideFixture(errors);
    expect([...new Set(errors)], 'uncaught exceptions and React warnings').toEqual([]);
  },

  async createUser({ server }, provideFixture) {
    await provideFixture(async (profile) => {
      const user = await createTestUser(server, profile);
      await user.api.account.updateSettings({ editedAt: 1, settings: { hasCompletedOnboarding: true } });
      return user;
    });
  },

  async user({ createUser }, provideFixture) {
    await provideFixture(await createUser());
  },

  async openPhone({ browser, server, pageErrors }, provideFixture) {
    await using browserContexts = new AsyncDisposableStack();
    await provideFixture(async (user, { path, permissions, ...state } = {}) => {
      const setup: PhoneSetup = {
        state: { ...state, permissions: { ...createPermissionStatuses('granted'), ...permissions } },
        signInResult: user ? await signInUser(server.context, user.id) : undefined,
      };
      const page = await browserContexts.use(await browser.newContext()).newPage();
      collectPageErrors(page, pageErrors);
      await page.addInitScript((setup) => {
        globalThis.phoneSetup = setup;
      }, setup);
      const phone = createPhone(page, server);
      await phone.launchApp(path);
      return phone;
    });
  },
});
