import { DEMO_ACCOUNT } from '@streetglow/dev/demo/demo-constants.ts';
import { startLiveFriend } from '@streetglow/dev/demo/live-friend.ts';
import { seedDemoData } from '@streetglow/dev/demo/seed-demo-data.ts';
import { createTestUser } from '../../../apps/server/test/test-users.ts';
import { test as browserTest } from '../../support/fixtures.ts';
import type { Phone } from '../../support/phone.ts';
import { prepareTemplate } from '../../support/template-database.ts';
import { writeScreenshot } from './capture-screen.ts';

type ScreenshotFixtures = {
  /** `phone` defaults to the first one that the scenario opened. */
  captureScreen: (screen: string, state: string, phone?: Phone) => Promise<void>;
};

/** The browser tests' fixtures over a copy of the demo data, with the demo account as `user`. */
export const test = browserTest.extend<ScreenshotFixtures>({
  hasBaseMap: true,

  template: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const template = await prepareTemplate({
        name: 'demo',
        inputPatterns: ['dev/demo/**/*.ts'],
        // The demo history ends on the day of seeding.
        inputValue: new Date().toDateString(),
        seedData: seedDemoData,
      });
      await provideFixture(template);
    },
    { scope: 'worker', timeout: 0 },
  ],

  async server({ server }, provideFixture) {
    await using _liveFriend = await startLiveFriend(server.context, server.url);
    await provideFixture(server);
  },

  async user({ server }, provideFixture) {
    await provideFixture(await createTestUser(server, DEMO_ACCOUNT));
  },

  async captureScreen({ browser }, provideFixture) {
    await provideFixture((screen, state, phone) => {
      const page = phone?.page ?? browser.contexts()[0]?.pages()[0];
      if (!page) throw new Error('captureScreen was called before openPhone');
      return writeScreenshot(page, screen, state);
    });
  },
});
